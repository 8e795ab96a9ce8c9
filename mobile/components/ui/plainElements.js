// Text and boxes that are only looked at: they take no touch, ref or onLayout.
export { Text as PlainText, View as PlainView } from "react-native";
