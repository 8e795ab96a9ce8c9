<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="theme-color" content="#0C0F17" />
		<title>Reservation Book</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			body {
				overflow: hidden;
				background: #0c0f17;
				color: #f8fafc;
			}
			#root {
				display: flex;
				flex: 1;
			}
			button:enabled:active {
				opacity: 0.65;
			}
			* {
				scrollbar-width: thin;
				scrollbar-color: #64748b80 transparent;
			}
		</style>
	</head>
	<body>
		<noscript>The staff app needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
