// Open for as long as it is rendered. It steps aside, keeping its owner's state, while its screen is covered.
import { useEffect, useState } from "react";
import { useIsInView } from "../../hooks/useIsInView";
import { addDialogLayer, nextDialogId } from "../../src/stores/useLayerStore";
import DialogFrame from "./DialogFrame";
import FloatingLayer from "./FloatingLayer";

export default function Dialog(props) {
	const [id] = useState(nextDialogId);
	const isInView = useIsInView();
	useEffect(() => (isInView ? addDialogLayer(id) : undefined), [id, isInView]);
	return isInView && <DialogFrame {...props} above={<FloatingLayer dialogId={id} />} />;
}
