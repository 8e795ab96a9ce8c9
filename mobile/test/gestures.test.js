// Dragging a table and the system's date picker.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { Platform } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { ScreenStackItem } from "react-native-screens";
import MovableTable from "../components/hall-editor/MovableTable";
import DateField from "../components/ui/DateField";
import { find, ok, openVenue, startApp, tap, withServer } from "./support/app";

const server = withServer();

async function openEditor(email) {
	const { manager } = await openVenue(server, { email, tables: { T1: { x: 30, y: 30 } } });
	await startApp({ server, client: manager });
	await tap("Menu", "tab");
	await tap(/^Hall/);
	fireEvent(await screen.findByTestId("plan"), "layout", {
		nativeEvent: { layout: { width: 360, height: 500 } },
	});
	await find("button", /^T1 · /);
	return async () => (await ok(manager.get("/tables"))).items[0];
}

/** Drags the table by a distance on the plan. A drag that the system takes away is not dropped. */
async function drag({ x, y }, { isDropped }) {
	const { scale } = screen.UNSAFE_getByType(MovableTable).props.plan;
	const handlers = () => screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers;
	const end = { absoluteX: 50 + x * scale, absoluteY: 200 + y * scale };
	await act(async () => handlers().onBegin({ absoluteX: 50, absoluteY: 200 }));
	await act(async () => handlers().onUpdate(end));
	await act(async () => handlers().onEnd(end, isDropped));
}

test("a dropped table is saved, an interrupted drag is not, and no swipe leaves the editor", async () => {
	const savedTable = await openEditor("drag@example.com");
	const [home, editor] = screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props);
	expect(editor).toMatchObject({ gestureEnabled: false, fullScreenSwipeEnabled: false });
	expect(home.fullScreenSwipeEnabled).toBeUndefined();

	await drag({ x: 0, y: 200 }, { isDropped: false });
	await drag({ x: 120, y: 60 }, { isDropped: true });
	await waitFor(async () => expect(await savedTable()).toMatchObject({ x: 150, y: 90 }));
	await tap("Back");
	await waitFor(() => expect(screen.queryByTestId("plan")).toBeNull());
});

function Birthday() {
	const [value, setValue] = useState("1990-02-28");
	return <DateField label="Birthday" value={value} onChange={setValue} />;
}

test("the picker opens on the field's day, and gives the day picked at any hour", async () => {
	render(<Birthday />);
	await tap("Birthday: 28 Feb 1990");
	const picker = () =>
		Platform.OS === "android"
			? DateTimePickerAndroid.open.mock.lastCall[0]
			: screen.UNSAFE_getByType("DateTimePicker").props;
	expect(picker().value.toDateString()).toBe("Wed Feb 28 1990");

	await act(async () => picker().onValueChange({}, new Date(1992, 1, 29, 23, 59)));
	await find("button", "Birthday: 29 Feb 1992");
	await act(async () => picker().onValueChange({}, new Date(1985, 8, 1, 0, 0)));
	await find("button", "Birthday: 1 Sep 1985");
});
