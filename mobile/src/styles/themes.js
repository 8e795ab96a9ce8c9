// The dark and light looks, and the tints derived from them.
import tinycolor from "tinycolor2";

const READABLE = 4.6;

export const tint = (color, opacity) => tinycolor(color).setAlpha(opacity).toRgbString();

const SHARED = {
	amber: "#F59E0B",
	onBright: "#0F172A",
	alert: "#DC2626",
	onAlert: "#FFFFFF",
	nowLine: "#EF4444",
	avatar: "#334155",
	onAvatar: "#F8FAFC",
	// Each carries the dark `onBright` label.
	gradients: {
		primary: ["#F59E0B", "#D97706"],
		confirmed: ["#38BDF8", "#0EA5E9"],
		seated: ["#34D399", "#10B981"],
		finished: ["#CBD5E1", "#94A3B8"],
	},
};

function defineTheme(colors) {
	const tones = new Map();
	const step = colors.isDark ? "lighten" : "darken";

	/** A colour as a fill, an opaque ground, a border, and text that is readable on either. */
	function toneOf(color) {
		if (!tones.has(color)) {
			// The light theme's accent is darkened for text, and would tint brown.
			const wash = color === colors.accent ? SHARED.amber : color;
			const ground = tinycolor.mix(colors.raised, wash, 22);
			const text = tinycolor(color);
			while (tinycolor.readability(text, ground) < READABLE) text[step](2);
			const fill = tint(wash, colors.isDark ? 0.15 : 0.12);
			tones.set(color, {
				text: text.toHexString(),
				ground: ground.toHexString(),
				fill,
				border: tint(color, 0.42),
				solid: color,
			});
		}
		return tones.get(color);
	}
	return { ...SHARED, ...colors, toneOf };
}

export const THEMES = {
	dark: defineTheme({
		isDark: true,
		page: "#0C0F17",
		card: "#151923",
		raised: "#1E2433",
		text: "#F8FAFC",
		secondary: "#94A3B8",
		muted: "#8F9DB3",
		accent: "#F59E0B",
		success: "#10B981",
		error: "#F87171",
		info: "#60A5FA",
		border: tint("#94A3B8", 0.14),
		rule: tint("#94A3B8", 0.07),
		scrim: tint("#000000", 0.7),
		status: {
			pending: "#FBBF24",
			confirmed: "#0EA5E9",
			seated: "#10B981",
			finished: "#94A3B8",
			cancelled: "#FB7185",
			noshow: "#A78BFA",
		},
		table: { free: "#60A5FA", soon: "#FBBF24", seated: "#4ADE80" },
	}),
	light: defineTheme({
		isDark: false,
		page: "#F8FAFC",
		card: "#FFFFFF",
		raised: "#F1F5F9",
		text: "#0F172A",
		secondary: "#475569",
		muted: "#5B6B80",
		accent: "#B45309",
		success: "#065F46",
		error: "#B91C1C",
		info: "#075985",
		border: tint("#0F172A", 0.12),
		rule: tint("#0F172A", 0.05),
		scrim: tint("#0F172A", 0.5),
		status: {
			pending: "#B45309",
			confirmed: "#0369A1",
			seated: "#047857",
			finished: "#475569",
			cancelled: "#BE123C",
			noshow: "#6D28D9",
		},
		table: { free: "#2563EB", soon: "#D97706", seated: "#16A34A" },
	}),
};
