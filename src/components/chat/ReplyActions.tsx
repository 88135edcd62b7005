import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable, type IconName } from '@/components/ui';
import { useReplyActions } from '@/hooks/chat/useReplyActions';
import { layout, space } from '@/theme';

const ICON_SIZE = 18;

interface ReplyActionsProps {
  text: string;
  onRegenerate?: () => void;
}

export function ReplyActions({ text, onRegenerate }: ReplyActionsProps): ReactElement {
  const { t } = useTranslation();
  const { copyReply, reportReply } = useReplyActions(text);
  return (
    <View style={styles.row}>
      <ActionButton icon="copy-outline" label={t('chat.copy')} onPress={copyReply} />
      {onRegenerate && (
        <ActionButton icon="refresh-outline" label={t('chat.regenerate')} onPress={onRegenerate} />
      )}
      <ActionButton icon="thumbs-down-outline" label={t('chat.report')} onPress={reportReply} />
    </View>
  );
}

interface ActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionButton({ icon, label, onPress }: ActionButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={ICON_SIZE} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the icons, not their touch targets, with the text.
  row: {
    flexDirection: 'row',
    marginLeft: (ICON_SIZE - layout.touchTarget) / 2,
    marginVertical: -space[2],
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: layout.touchTarget,
    height: layout.touchTarget,
  },
});
