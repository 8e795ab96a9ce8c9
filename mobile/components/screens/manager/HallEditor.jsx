// Halls and their tables. Every change is saved as it is made.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useAction } from "../../../hooks/useAction";
import { useHall } from "../../../hooks/useHall";
import { saveTables } from "../../../services/venue";
import { HallTabs, PlanCanvas } from "../../floor";
import { AddTablesDialog, EditTableDialog, HallDialog, MovableTable } from "../../hall-editor";
import { Button, EmptyState, IconButton, Screen, Stack, Text } from "../../ui";

export default function HallEditor({ navigation }) {
	const { t } = useTranslation();
	const { hall, tables, chooseHall } = useHall();
	const [dialog, setDialog] = useState({});
	const handleClose = () => setDialog({});
	const move = useAction(
		({ change, onSettled }) => saveTables([change]).finally(onSettled),
		t("table.notMoved"),
	);

	const renderTable = (table, plan) => (
		<MovableTable
			key={table.id}
			table={table}
			others={tables}
			plan={plan}
			onPress={() => setDialog({ table })}
			onMove={(place, onSettled) => move.run({ change: { id: table.id, ...place }, onSettled })}
		/>
	);
	const footer = hall && (
		<>
			{tables.length > 0 && (
				<Text variant="small" isCentred>
					{t("halls.hint")}
				</Text>
			)}
			<Stack wraps gap={8}>
				<Button
					fills
					writes
					kind={tables.length > 0 ? "secondary" : "primary"}
					icon="add"
					label={t("halls.addTables")}
					onPress={() => setDialog({ isAddingTables: true })}
				/>
				{tables.length > 0 && <Button fills label={t("common.done")} onPress={navigation.goBack} />}
			</Stack>
		</>
	);

	return (
		<Screen
			title={t("screens.HallEditor")}
			subtitle={hall && t("halls.tableCount", { count: tables.length })}
			footer={footer}
		>
			{hall ? (
				<>
					<HallTabs hall={hall} onChange={chooseHall}>
						<IconButton writes icon="pencil" label={t("halls.edit")} onPress={() => setDialog({ hall })} />
						<IconButton
							writes
							icon="add"
							tone="accent"
							label={t("halls.add")}
							onPress={() => setDialog({ hall: null })}
						/>
					</HallTabs>
					<GestureHandlerRootView>
						<PlanCanvas hasGrid tables={tables} renderTable={renderTable} />
					</GestureHandlerRootView>
				</>
			) : (
				<EmptyState icon="grid-outline" title={t("halls.empty")} hint={t("halls.emptyHint")}>
					<Button writes icon="add" label={t("halls.add")} onPress={() => setDialog({ hall: null })} />
				</EmptyState>
			)}
			{"hall" in dialog && <HallDialog hall={dialog.hall} onSaved={chooseHall} onClose={handleClose} />}
			{dialog.table && <EditTableDialog table={dialog.table} onClose={handleClose} />}
			{dialog.isAddingTables && hall && <AddTablesDialog hall={hall} onClose={handleClose} />}
		</Screen>
	);
}
