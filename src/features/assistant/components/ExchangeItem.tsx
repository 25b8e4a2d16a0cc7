import { getActionId } from "@wijha/domain";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "@/theme";
import type { Conversation, Exchange } from "../conversation";
import type { OutgoingMessage } from "../hooks/useOutgoingMessage";
import { ActionCard } from "./ActionCard";
import { OutgoingStatus } from "./OutgoingStatus";
import { Paragraph } from "./Paragraph";

export interface ExchangeItemProps {
	exchange: Exchange;
	outgoingMessage: OutgoingMessage;
	onSetActionStatus: Conversation["setActionStatus"];
	onEditFailedMessage(text: string): void;
}

export function ExchangeItem({
	exchange: { text, replies },
	outgoingMessage,
	onSetActionStatus,
	onEditFailedMessage,
}: ExchangeItemProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.exchange}>
			<View style={styles.bubble}>
				<Paragraph color="background">{text}</Paragraph>
			</View>
			{replies.length === 0 && (
				<OutgoingStatus
					outgoingMessage={outgoingMessage}
					onEdit={() => onEditFailedMessage(text)}
				/>
			)}
			{replies.map((reply) => (
				<Fragment key={reply.id}>
					{reply.text !== "" && <Paragraph>{reply.text}</Paragraph>}
					{reply.actions.map((action, actionIndex) => {
						const reference = { messageId: reply.id, actionIndex };
						return (
							<ActionCard
								key={getActionId(reference)}
								action={action}
								actionId={getActionId(reference)}
								status={reply.actionStatuses[actionIndex]}
								onSetStatus={(status) => onSetActionStatus(reference, status)}
							/>
						);
					})}
				</Fragment>
			))}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	exchange: { gap: 10, paddingTop: 2, paddingBottom: 18 },
	bubble: {
		alignSelf: "flex-end",
		maxWidth: "85%",
		paddingHorizontal: 16,
		paddingVertical: 10,
		borderRadius: RADII.card,
		borderBottomEndRadius: 5,
		backgroundColor: colors.textPrimary,
	},
}));
