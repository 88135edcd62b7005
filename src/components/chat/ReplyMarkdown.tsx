import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';

import { createStyleHook, fonts, radii, textStyles } from '@/theme';

/** Loads no image and opens no link: a URL written by a model could carry journal text away. */
class TextOnlyRenderer extends Renderer {
  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }

  override link(children: string | ReactNode[], _href: string, style?: TextStyle): ReactNode {
    return this.text(children, style);
  }
}

export const ReplyMarkdown = memo(function ReplyMarkdown({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  // A renderer numbers its keys. A new one repeats them, so growing text updates in place.
  const blocks = useMarkdown(text, { renderer: new TextOnlyRenderer(), styles });
  return <View style={styles.blocks}>{blocks}</View>;
});

const useStyles = createStyleHook((colors) => {
  // Each Inter weight is its own font family, so the library's weights and italics are reset.
  const text = {
    ...textStyles.body,
    lineHeight: 24,
    fontWeight: 'normal',
    fontStyle: 'normal',
    color: colors.text,
  } as const;
  const strong = { ...text, fontFamily: fonts.semibold };
  const heading = { ...strong, marginVertical: 0, paddingBottom: 0, borderBottomWidth: 0 };
  return {
    blocks: { gap: 10 },
    paragraph: { paddingVertical: 0 },
    text,
    strong,
    em: { ...text, fontFamily: fonts.medium },
    strikethrough: text,
    link: text,
    li: text,
    codespan: { ...text, backgroundColor: colors.backgroundSecondary },
    codeText: text,
    code: { borderRadius: radii.thumbnail, backgroundColor: colors.backgroundSecondary },
    blockquote: { borderLeftColor: colors.separator },
    hr: { borderBottomColor: colors.separator },
    table: { borderColor: colors.separator },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
  };
});
