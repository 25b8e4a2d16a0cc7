import type { LinkBlock, SectionBlock } from "@wijha/domain";
import type { ReactNode } from "react";
import { RejectedEditSheet } from "@/components/page/RejectedEditSheet";
import { SectionSheet } from "../blocks/SectionSheet";
import type { EditorSheet } from "../editorSheet";
import { HoursSheet } from "../hours/HoursSheet";
import { LinkSheet } from "../link/LinkSheet";
import { ProfileSheet } from "../profile/ProfileSheet";
import { AddSheet } from "./AddSheet";

interface EditorSheetsProps {
	sheet: EditorSheet;
	onAddBlock(block: LinkBlock | SectionBlock): void;
	onClose(): void;
}

export function EditorSheets({ sheet, onAddBlock, onClose }: EditorSheetsProps): ReactNode {
	switch (sheet.type) {
		case "add":
			return <AddSheet onAddBlock={onAddBlock} onClose={onClose} />;
		case "profile":
			return <ProfileSheet onClose={onClose} />;
		case "hours":
			return <HoursSheet onClose={onClose} />;
		case "block": {
			const { block, isNew } = sheet;
			return block.type === "link" ? (
				<LinkSheet key={block.id} link={block} isNew={isNew} onClose={onClose} />
			) : (
				<SectionSheet key={block.id} section={block} isNew={isNew} onClose={onClose} />
			);
		}
		case "rejectedEdit":
			return <RejectedEditSheet documentId={sheet.documentId} onClose={onClose} />;
	}
}
