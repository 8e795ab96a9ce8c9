import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useVenue } from "../../hooks/useVenue";
import { invitesQuery, staffQuery, withdrawInvite } from "../../services/staff";
import { formatMoment, joinFacts } from "../../utils/format";
import { Avatar, Fab, IconButton, List, ListRow, Stack } from "../ui";
import StaffDialog from "./StaffDialog";

export default function StaffPane() {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const staff = useLiveQuery(staffQuery);
	const invites = useLiveQuery(invitesQuery);
	const withdraw = useAction(withdrawInvite);
	const [dialog, setDialog] = useState(null);

	const invited = (
		<Stack gap={10}>
			{invites.data?.map(({ id, name, email, role, expiresAt }) => (
				<ListRow
					key={id}
					icon="mail-outline"
					title={name}
					subtitle={joinFacts(
						t(`role.${role}`),
						email,
						t("staff.invitedUntil", { time: formatMoment(expiresAt, venue) }),
					)}
					actions={
						<IconButton
							writes
							icon="trash-outline"
							label={t("staff.withdraw", { name })}
							onPress={() => withdraw.run(id)}
						/>
					}
				/>
			))}
		</Stack>
	);
	const renderRow = (member) => (
		<ListRow
			leading={<Avatar name={member.name} />}
			title={member.name}
			subtitle={joinFacts(member.active ? t(`role.${member.role}`) : t("staff.inactive"), member.email)}
			onPress={() => setDialog({ memberId: member.id })}
		/>
	);
	return (
		<>
			<List query={staff} header={invited} renderRow={renderRow} />
			<Fab label={t("staff.invite")} onPress={() => setDialog({})} />
			{dialog && (
				<StaffDialog
					member={staff.data?.find(({ id }) => id === dialog.memberId)}
					onClose={() => setDialog(null)}
				/>
			)}
		</>
	);
}
