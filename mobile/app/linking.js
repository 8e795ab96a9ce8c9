import { getPathFromState } from "@react-navigation/native";

// Each screen's address in the browser.
export const linking = {
	prefixes: [],
	// A guest's phone must not stay behind in the browser's history.
	getPathFromState: (state, config) =>
		getPathFromState(state, config)
			.replace(/\bphone=[^&]*&?/, "")
			.replace(/[?&]$/, ""),
	config: {
		path: "app",
		initialRouteName: "Home",
		screens: {
			Home: {
				screens: { DayBook: "", FloorPlan: "floor", WaitingList: "waiting", Guests: "guests", Menu: "menu" },
			},
			ReservationForm: "booking",
			GuestCard: "guests/:id",
			Settings: "settings/:section?",
			Calls: "calls",
			Statistics: "statistics",
			Reports: "reports",
			PartnerReport: "reports/:partnerId",
			Partner: "partners/:id",
			HallEditor: "halls",
			Import: "import",
		},
	},
};
