// Keeps a fault in one screen from blanking the whole app.
import { Component } from "react";
import { t } from "../../src/config/i18n";
import Button from "./Button";
import EmptyState from "./EmptyState";

export default class ErrorBoundary extends Component {
	state = { error: null };

	static getDerivedStateFromError(error) {
		return { error };
	}

	render() {
		if (!this.state.error) return this.props.children;
		return (
			<EmptyState icon="bug-outline" title={t("errors.screenFailed")} hint={this.state.error.message}>
				<Button label={t("common.retry")} onPress={() => this.setState({ error: null })} />
				{this.props.onLeave && (
					<Button kind="secondary" label={t("common.back")} onPress={this.props.onLeave} />
				)}
			</EmptyState>
		);
	}
}
