// A dialog around a `useSavingForm`. It asks before typed text is thrown away.
import { NavigationRouteContext } from "@react-navigation/native";
import { useContext } from "react";
import { mayLeave, useLeaveGuard } from "../../hooks/useLeaveGuard";
import Dialog from "./Dialog";
import SaveBar from "./SaveBar";

// A browser's Back button removes the screen from under the dialog.
function ScreenGuard({ saving }) {
	useLeaveGuard(saving);
	return null;
}

export default function FormDialog({ saving, saveLabel, otherAction, onClose, ...props }) {
	const isOnScreen = Boolean(useContext(NavigationRouteContext));
	const handleClose = async () => (await mayLeave(saving)) && onClose();
	const footer = (
		<SaveBar saving={saving} label={saveLabel}>
			{otherAction}
		</SaveBar>
	);
	return (
		<>
			{isOnScreen && <ScreenGuard saving={saving} />}
			<Dialog width={500} footer={footer} onClose={handleClose} {...props} />
		</>
	);
}
