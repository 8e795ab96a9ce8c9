import { useState } from "react";
import { useVenueSettings } from "../../hooks/useVenueSettings";
import { venueFormSchema } from "../../utils/venueForm";
import { AffectedDialog } from "../bookings";
import { SpecialDays, VenueFields } from "../venue";
import FormPane from "./FormPane";

const schema = venueFormSchema.omit({ managerName: true });

export default function VenuePane({ onDirty }) {
	const [affected, setAffected] = useState([]);
	const saving = useVenueSettings(schema, setAffected);
	return (
		<FormPane saving={saving} onDirty={onDirty}>
			<VenueFields form={saving.form} afterHours={<SpecialDays onAffected={setAffected} />} />
			{affected.length > 0 && <AffectedDialog bookings={affected} onClose={() => setAffected([])} />}
		</FormPane>
	);
}
