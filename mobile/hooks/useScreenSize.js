import { useWindowDimensions } from "react-native";
import { PHONE_BELOW, SHORT_BELOW, WIDE_FROM } from "../constants/tokens";

export function useScreenSize() {
	const { width, height } = useWindowDimensions();
	return { isPhone: width < PHONE_BELOW, isWide: width >= WIDE_FROM, isShort: height < SHORT_BELOW };
}
