import { parseReplyLink, type ReplyLink } from '@cairnwell/core/coach';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text } from 'react-native';
import Markdown, { hasParents, MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import {
  createPressHandler,
  createThemedStyles,
  fontFamilies,
  getFontStyle,
  spaces,
  Typography,
} from '@/design';
import { useOpenContact } from '@/features/help';

/** Images are parsed only so that their rule can drop them: rendering one would fetch its URL. */
const markdownParser = MarkdownIt('zero').enable([
  'blockquote',
  'emphasis',
  'escape',
  'heading',
  'image',
  'link',
  'list',
  'newline',
]);

function LinkText({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const openContact = useOpenContact();
  const link = parseReplyLink(url);
  if (!link) return children;
  const openLink = (target: ReplyLink): unknown =>
    target.kind === 'screen' ? router.navigate(target.path) : openContact(target);
  return (
    <Text role="link" onPress={createPressHandler(() => openLink(link))} style={styles.link}>
      {children}
    </Text>
  );
}

const RENDER_RULES: RenderRules = {
  image: () => null,
  blocklink: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  link: (node, children) => (
    <LinkText key={node.key} url={String(node.attributes.href)}>
      {children}
    </LinkText>
  ),
  text: (node) => <Text key={node.key}>{node.content}</Text>,
  textgroup: (node, children, parents) => (
    <Typography key={node.key} variant={hasParents(parents, 'blockquote') ? 'caption' : 'body'}>
      {children}
    </Typography>
  ),
};

export function ReplyMarkdown({ text }: { text: string }): ReactElement {
  return (
    <Markdown
      markdownit={markdownParser}
      rules={RENDER_RULES}
      mergeStyle={false}
      style={useStyles()}
    >
      {text}
    </Markdown>
  );
}

/** The keys are the library's node types. */
const useStyles = createThemedStyles((theme) => {
  const listMarker = {
    ...getFontStyle(theme, 'label'),
    marginRight: spaces.sm,
    color: theme.colors.accent,
  };
  return {
    body: { gap: spaces.md },
    paragraph: {},
    strong: { fontFamily: fontFamilies.bold },
    em: { fontFamily: fontFamilies.semibold },
    link: {
      fontFamily: fontFamilies.bold,
      color: theme.colors.accent,
      textDecorationLine: 'underline',
    },
    blockquote: {
      paddingTop: spaces.md,
      borderTopWidth: theme.borderWidth,
      borderColor: theme.colors.border,
    },
    bullet_list: { gap: spaces.sm },
    ordered_list: { gap: spaces.sm },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
  };
});
