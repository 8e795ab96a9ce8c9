// The question before a blacklisted guest is seated. Both resolve to whether to go on.
import { POLL_MS } from "../constants/tokens";
import { guestByPhoneQuery } from "../services/guests";
import { t } from "../src/config/i18n";
import { queryClient } from "../src/config/queryClient";
import { askFirst } from "../src/stores/useOverlayStore";
import { partyName } from "../utils/format";
import { lacksFacts } from "../utils/guestMarks";

const askToSeat = (title, message) => askFirst({ title, message, label: t("blacklist.seatAnyway") });

const mayCardSit = (card, party) =>
	card?.listStatus !== "black" ||
	askToSeat(
		t("blacklist.title", { name: partyName({ ...party, guestName: party.guestName || card.name }) }),
		card.listReason || t("blacklist.hint"),
	);

/** For a party being typed in. A card that cannot be read must not pass for a clean one. */
export const askIfPhoneBlacklisted = async (party) =>
	!party.phone ||
	queryClient.fetchQuery({ ...guestByPhoneQuery(party.phone), staleTime: POLL_MS.book }).then(
		(card) => mayCardSit(card, party),
		() => askToSeat(t("marks.notLoaded"), t("blacklist.unchecked")),
	);

/** For a booking or a waiting party, which carries its guest's facts. */
export const askIfBlacklisted = async (party) =>
	lacksFacts(party) ? askIfPhoneBlacklisted(party) : mayCardSit(party.guest, party);
