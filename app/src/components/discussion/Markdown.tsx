import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Linking, Platform, Text as PlainText, View } from 'react-native';
import Rendered, {
  type ASTNode,
  MarkdownIt,
  parser as parse,
  renderRules,
  type RenderRules,
} from 'react-native-markdown-display';
import { showError } from '../../lib/feedback';
import { colors, fonts, radius, space, typography, weight } from '../../lib/tokens';
import { List, Text } from '../ui';
import { piecesOf } from './markdownPieces';

// An image would tell its author's server who reads the note. With them off, one shows as a link. HTML stays text.
const parser = MarkdownIt({ linkify: true }).disable('image');
parser.linkify.set({ fuzzyLink: false });
parser.validateLink = (url: string): boolean => /^(https?:\/\/|mailto:)/i.test(url);

function open(url: string): void {
  if (parser.validateLink(url)) Linking.openURL(url).catch(showError);
}

const link: RenderRules['link'] = ({ key, attributes: { href } }, children, _parents, styles) => (
  <PlainText
    key={key}
    role="link"
    style={styles.link}
    {...(Platform.OS === 'web'
      ? { href: href || undefined, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => open(href) })}
  >
    {children}
  </PlainText>
);

const heading =
  (level: number): RenderRules[string] =>
  ({ key, type }, children, _parents, styles) => (
    <View key={key} role="heading" aria-level={level} style={styles[`_VIEW_SAFE_${type}`]}>
      {children}
    </View>
  );

const levels = [1, 2, 3, 4, 5, 6];

const rules: RenderRules = {
  link,
  blocklink: link,
  // The library would give bullets to a numbered list that has a bulleted one anywhere above it.
  list_item: (node, children, parents, styles, inherited) =>
    renderRules.list_item?.(node, children, parents.slice(0, 1), styles, inherited),
  textgroup: ({ key }, children, _parents, styles) => (
    <Text key={key} selectable style={styles.textgroup}>
      {children}
    </Text>
  ),
  // The note's own title is level 2.
  ...Object.fromEntries(levels.map((level) => [`heading${level}`, heading(Math.min(6, level + 2))])),
};

const code = {
  fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  fontSize: typography.small.fontSize,
  borderWidth: 0,
  borderRadius: radius.xs,
  backgroundColor: colors.inset,
};

const look = {
  body: { ...typography.body, color: colors.text, gap: space.ms },
  paragraph: { marginTop: 0, marginBottom: 0 },
  textgroup: { flexGrow: 1, flexShrink: 1 },
  ...Object.fromEntries(
    levels.map((level) => [`heading${level}`, level <= 2 ? typography.title : typography.strong]),
  ),
  strong: { fontFamily: fonts.bold, ...weight('700') },
  link: { color: colors.primaryDeep },
  hr: { backgroundColor: colors.border },
  blockquote: { marginLeft: 0, padding: space.sm, borderColor: colors.border, backgroundColor: colors.page },
  code_inline: { ...code, padding: 2 },
  code_block: code,
  fence: code,
  table: { borderColor: colors.border },
  tr: { borderColor: colors.border },
  th: { fontFamily: fonts.semibold, ...weight('600') },
} as const;

// The library also takes a parsed tree in place of text, which its types leave out.
const treeOf = (source: string): ASTNode[] => parse(source, (nodes) => nodes as never, parser);

/** A document that scrolls beneath its `header`. It fills its parent. */
export function Markdown({ source, header }: { source: string; header?: ReactNode }): ReactElement {
  return (
    <List
      items={useMemo(() => piecesOf(treeOf(source)), [source])}
      header={header}
      gap="ms"
      renderItem={(nodes) => (
        <Rendered markdownit={parser} rules={rules} style={look}>
          {nodes as never}
        </Rendered>
      )}
    />
  );
}
