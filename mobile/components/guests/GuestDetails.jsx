import { useState } from "react";
import { DetailsCard } from "../ui";
import CardFacts from "./CardFacts";
import GuestDialog from "./GuestDialog";

export default function GuestDetails({ guest }) {
	const [isEditing, setIsEditing] = useState(false);
	return (
		<DetailsCard onEdit={() => setIsEditing(true)}>
			<CardFacts guest={guest} />
			{isEditing && <GuestDialog guest={guest} onClose={() => setIsEditing(false)} />}
		</DetailsCard>
	);
}
