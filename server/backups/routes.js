export default [
	{
		route: "GET /backups",
		summary: "When the last good backup was made, and whether one is overdue",
		access: "manager",
		run: (ctx) => ctx.backups.status(),
	},
];
