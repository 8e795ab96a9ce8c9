import { useWindowDimensions } from "react-native";
import { PHONE_BELOW, WIDE_FROM } from "../constants/tokens";

export function useScreenSize() {
	const { width } = useWindowDimensions();
	return { isPhone: width < PHONE_BELOW, isWide: width >= WIDE_FROM };
}
