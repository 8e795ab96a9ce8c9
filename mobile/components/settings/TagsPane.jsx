import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { latestOf } from "../../utils/formEdits";
import { EmptyState, Fab, Icon, List, ListRow } from "../ui";
import TagDialog from "./TagDialog";

export default function TagsPane() {
	const { t } = useTranslation();
	const { tags } = useVenue();
	const [openTag, setOpenTag] = useState(null);
	return (
		<>
			<List
				items={tags}
				renderRow={(tag) => (
					<ListRow
						leading={<Icon name="pricetag" size={22} color={tag.color} />}
						title={tag.name}
						onPress={() => setOpenTag(tag)}
					/>
				)}
				empty={<EmptyState icon="pricetags-outline" title={t("tags.empty")} hint={t("tags.emptyHint")} />}
			/>
			<Fab label={t("tags.new")} onPress={() => setOpenTag({})} />
			{openTag && <TagDialog tag={latestOf(openTag, tags)} onClose={() => setOpenTag(null)} />}
		</>
	);
}
