// The usual sizes one tap away, and a stepper for larger parties.
import { LIMITS } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Field, Stack, Stepper } from "../ui";

const USUAL_SIZES = [1, 2, 3, 4, 5, 6];

export default function PartySizeField({ value, onChange, error }) {
	const { t } = useTranslation();
	const [wantsMore, setWantsMore] = useState(false);
	const isLarge = wantsMore || !USUAL_SIZES.includes(value);
	const label = t("booking.partySize");

	function choose(size) {
		setWantsMore(!USUAL_SIZES.includes(size));
		onChange(size);
	}

	return (
		<Field label={label} error={error}>
			<Stack wraps gap={6}>
				{USUAL_SIZES.map((size) => (
					<Chip
						key={size}
						label={String(size)}
						aria-label={t("common.people", { count: size })}
						isChosen={!isLarge && value === size}
						onPress={() => choose(size)}
					/>
				))}
				<Chip
					label="7+"
					aria-label={t("booking.larger")}
					isChosen={isLarge}
					onPress={() => isLarge || choose(7)}
				/>
			</Stack>
			{isLarge && (
				<Stepper label={t("booking.howMany")} value={value} max={LIMITS.partySize} onChange={onChange} />
			)}
		</Field>
	);
}
