// A section that holds a paged list, such as a guest's visits or calls.
import Card from "./Card";
import MoreButton from "./MoreButton";
import NotLoaded from "./NotLoaded";
import Text from "./Text";

export default function PagedCard({ title, query, emptyText, renderRow }) {
	return (
		<Card title={title} gap={8}>
			{query.data ? query.data.map(renderRow) : <NotLoaded query={query} />}
			{query.data?.length === 0 && <Text tone="secondary">{emptyText}</Text>}
			<MoreButton query={query} />
		</Card>
	);
}
