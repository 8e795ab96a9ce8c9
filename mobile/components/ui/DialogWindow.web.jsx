// In a browser, Modal brings the focus trap and the Escape key.
import { Modal } from "react-native";

export default function DialogWindow({ title, onClose, children }) {
	// Modal drops its own role while it fades in or lies under another.
	return (
		<Modal
			transparent
			animationType="fade"
			accessibilityRole="dialog"
			aria-label={title}
			onRequestClose={onClose}
		>
			{children}
		</Modal>
	);
}

export const DialogHost = ({ children }) => children;
