// Every place in the app. The tab bar shows the first four, and the Menu all that the role may open.
export const MENU = [
	{ screen: "DayBook", icon: "calendar-outline", isTab: true },
	{ screen: "FloorPlan", icon: "grid-outline", isTab: true },
	{ screen: "WaitingList", icon: "hourglass-outline", isTab: true },
	{ screen: "Guests", icon: "people-outline", isTab: true },
	{ screen: "Calls", icon: "call-outline", forManagers: true },
	{ screen: "Statistics", icon: "stats-chart-outline", forManagers: true },
	{ screen: "Reports", icon: "document-text-outline", forManagers: true },
	{ screen: "HallEditor", icon: "construct-outline", forManagers: true },
	{ screen: "Settings", icon: "settings-outline", forManagers: true },
];
