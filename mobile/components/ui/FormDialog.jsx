// A dialog around a `useSavingForm`. It asks before typed text is thrown away.
import { mayDiscard } from "../../hooks/useLeaveGuard";
import Dialog from "./Dialog";
import SaveBar from "./SaveBar";

export default function FormDialog({ saving, saveLabel, otherAction, onClose, ...props }) {
	const handleClose = async () => (!saving.isDirty || (await mayDiscard())) && onClose();
	const footer = (
		<SaveBar saving={saving} label={saveLabel}>
			{otherAction}
		</SaveBar>
	);
	return <Dialog width={500} footer={footer} onClose={handleClose} {...props} />;
}
