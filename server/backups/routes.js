import { flag, instant, number, record } from "../base/shapes.js";

export default [
	{
		route: "GET /backups",
		summary: "When the last good backup was made, and whether one is overdue",
		access: "manager",
		reply: record({ isAutomatic: flag, keptDays: number, lastAt: instant, isOverdue: flag }),
		run: (ctx) => ctx.backups.status(),
	},
];
