import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { addBlock } from "../../services/blocks";
import { blockFormSchema, restOfDayFields } from "../../utils/blocks";
import { newId } from "../../utils/newId";
import { Bound, FormDialog, TextField } from "../ui";
import BlockedTablesField from "./BlockedTablesField";
import BlockSpanFields from "./BlockSpanFields";

/** `onAdded` gets the bookings that the new block catches. */
export default function AddBlockDialog({ hallId, onAdded, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { now } = useMoment();
	const [id] = useState(newId);
	const saving = useSavingForm({
		schema: blockFormSchema(venue, now),
		defaultValues: { tableIds: [], ...restOfDayFields(now, venue), reason: "" },
		save: (block) => addBlock({ id, ...block }).then(onAdded),
	});
	const { control, form } = saving;
	return (
		<FormDialog
			title={t("blocks.add")}
			subtitle={t("blocks.meaning")}
			saving={saving}
			saveLabel={t("blocks.save")}
			onClose={onClose}
		>
			<Bound control={control} name="tableIds" as={BlockedTablesField} hallId={hallId} />
			<BlockSpanFields form={form} />
			<Bound control={control} name="reason" as={TextField} label={t("blocks.reason")} />
		</FormDialog>
	);
}
