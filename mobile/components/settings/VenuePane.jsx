import { venueSetupSchema } from "@reservation-book/rules";
import { useVenueSettings } from "../../hooks/useVenueSettings";
import { VenueFields } from "../venue";
import FormPane from "./FormPane";

const schema = venueSetupSchema.omit({ managerName: true });

export default function VenuePane({ onDirty }) {
	const saving = useVenueSettings(schema);
	return (
		<FormPane saving={saving} onDirty={onDirty}>
			<VenueFields form={saving.form} />
		</FormPane>
	);
}
