export const STATUS_ICONS = {
	pending: "hourglass",
	confirmed: "checkmark-circle",
	seated: "restaurant",
	finished: "flag",
	cancelled: "close-circle",
	noshow: "eye-off",
};

export const SOURCE_ICONS = {
	phone: "call-outline",
	walkin: "walk-outline",
	online: "globe-outline",
	partner: "business-outline",
};
