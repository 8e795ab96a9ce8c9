export const RADIUS = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24 };
export const TOUCH_SIZE = 44;
export const PHONE_BELOW = 600;
export const SHORT_BELOW = 500;
export const WIDE_FROM = 900;
export const DISPLAY_FONT = "PlayfairDisplay_700Bold";
export const POLL_MS = { calls: 2000, book: 5000, slow: 15_000 };
export const TAG_COLORS = {
	amber: "#F59E0B",
	rose: "#FB7185",
	violet: "#A78BFA",
	sky: "#0EA5E9",
	emerald: "#10B981",
	slate: "#94A3B8",
};
