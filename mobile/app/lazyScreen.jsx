import { useQuery } from "@tanstack/react-query";
import { NotLoaded, Screen } from "../components/ui";
import { t } from "../src/config/i18n";

/**
 * The screen `name`, fetched by `load` when it is first opened.
 * A query can try again after a lost connection, which React's `lazy` never does.
 */
export function lazyScreen(name, load) {
	const queryFn = () =>
		load().catch((cause) => {
			throw new Error(t("errors.screenNotFetched"), { cause });
		});
	return function LazyScreen(props) {
		const code = useQuery({ queryKey: ["screen", name], queryFn, staleTime: Infinity });
		const Loaded = code.data;
		if (Loaded) return <Loaded {...props} />;
		return (
			<Screen heading={<></>}>
				<NotLoaded query={code} />
			</Screen>
		);
	};
}
