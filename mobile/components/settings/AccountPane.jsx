import { AccountCard } from "../home";
import { Page } from "../ui";

export default function AccountPane() {
	return (
		<Page>
			<AccountCard />
		</Page>
	);
}
