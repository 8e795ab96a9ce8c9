// Stands beside a form's Save. It asks `question` first, and calls `onRemove` on a yes.
import { useAction } from "../../hooks/useAction";
import { askFirst } from "../../src/stores/useOverlayStore";
import Button from "./Button";

export default function RemoveButton({ label, question, message, failureTitle, onRemove }) {
	const { run, isRunning } = useAction(async () => {
		if (await askFirst({ title: question, message, label })) await onRemove();
	}, failureTitle);
	return <Button writes isLarge kind="danger" label={label} disabled={isRunning} onPress={run} />;
}
