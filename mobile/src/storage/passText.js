// Hands text to the clipboard or to another app.
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

/** Resolves to whether the text is on the clipboard. */
export const copyText = (text) => setStringAsync(text);

export const hasShareSheet = () => true;

// Android sends only the message, so the link goes there.
export const shareLink = ({ title, url }) => Share.share({ title, message: url }, { subject: title });
