import { type AssistantRequest, getActionId } from "@wijha/domain";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "@/theme";
import type { Conversation, Exchange } from "../conversation";
import { ActionCard } from "./ActionCard";
import { OutgoingStatus } from "./OutgoingStatus";
import { Paragraph } from "./Paragraph";

export interface ExchangeItemProps {
	exchange: Exchange;
	onSetActionStatus: Conversation["setActionStatus"];
	onEditRequest(request: AssistantRequest): void;
	onRetryRequest(request: AssistantRequest): void;
}

export function ExchangeItem({
	exchange: { text, replies, outgoingMessage },
	onSetActionStatus,
	onEditRequest,
	onRetryRequest,
}: ExchangeItemProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.exchange}>
			<View style={styles.bubble}>
				<Paragraph color="background">{text}</Paragraph>
			</View>
			{outgoingMessage && (
				<OutgoingStatus
					outgoingMessage={outgoingMessage}
					onEdit={() => onEditRequest(outgoingMessage.request)}
					onRetry={() => onRetryRequest(outgoingMessage.request)}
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
