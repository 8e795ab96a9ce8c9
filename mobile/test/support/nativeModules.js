// Stand-ins for what only a phone has.
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: "DateTimePicker",
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
	getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-localization", () => ({
	getCalendars: () => [{ timeZone: "Europe/Berlin" }],
	getLocales: () => [{ regionCode: "DE" }],
}));

jest.mock("expo-secure-store", () => {
	const items = new Map();
	return {
		getItemAsync: async (key) => items.get(key) ?? null,
		setItemAsync: async (key, value) => void items.set(key, value),
		deleteItemAsync: async (key) => void items.delete(key),
	};
});

jest.mock("expo-file-system", () => {
	const written = new Map();
	class Entry {
		constructor(parent, name) {
			this.uri = `${parent.uri}/${name}`;
		}
		create() {}
		write(bytes) {
			written.set(this.uri, bytes);
		}
	}
	return { Directory: Entry, File: Entry, Paths: { cache: { uri: "file:///cache" } }, written };
});

// The presets replace TextInput with one that never corrects the phone's field.
jest.mock("react-native/Libraries/Components/TextInput/TextInput", () =>
	jest.requireActual("react-native/Libraries/Components/TextInput/TextInput"),
);
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
	...jest.requireActual("react-native/Libraries/ReactNative/RendererImplementation"),
	dispatchCommand: jest.fn(),
}));
