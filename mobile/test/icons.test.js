import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { act, render } from "@testing-library/react-native";
import Icon from "../components/ui/Icon";
import ICON_NAMES from "../constants/iconNames.json";
import { SOURCE_ICONS, STATUS_ICONS } from "../constants/icons";
import { takeMissing } from "./support/missing";
import { foundInCode } from "./support/sources";

test("the list holds icons of the font, each once, in alphabetical order", () => {
	expect(ICON_NAMES).toEqual([...new Set(ICON_NAMES)].filter((name) => name in glyphs).sort());
});

test("every icon that the code names is on the list", () => {
	const named = [
		...foundInCode(/(?:\bicon(?:=|: )|<Icon name=)"([\w-]+)"/g),
		...Object.values(STATUS_ICONS),
		...Object.values(SOURCE_ICONS),
	];
	expect(named.length).toBeGreaterThan(50);
	expect(named.filter((name) => !ICON_NAMES.includes(name))).toEqual([]);
});

test("drawing an icon that is not on the list is reported", async () => {
	render(<Icon name="logo-tux" />);
	await act(async () => {});
	expect(takeMissing()).toEqual(["Missing icon: logo-tux"]);
});
