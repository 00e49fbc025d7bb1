import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type TextStyle, View } from 'react-native';
import { Renderer, useMarkdown, type useMarkdownHookOptions } from 'react-native-marked';
import { type Colors, type, useColors } from '@/theme';

/** A manual is somebody else's text: it loads nothing, and links only to the web, a number or an address. */
class ManualRenderer extends Renderer {
  override link(children: string | ReactNode[], href: string, styles?: TextStyle): ReactNode {
    return /^(https?|tel|mailto):/i.test(href)
      ? super.link(children, href, styles, href)
      : this.text(children);
  }

  override image(uri: string, alt?: string): ReactNode {
    return this.link(alt || uri, uri, this.linkStyle);
  }

  override linkImage(href: string, _imageUrl: string, alt?: string): ReactNode {
    return this.image(href, alt);
  }

  constructor(private readonly linkStyle: TextStyle) {
    super();
  }
}

function optionsFor(colors: Colors): useMarkdownHookOptions {
  const link = {
    ...type.body,
    color: colors.primary,
    fontStyle: 'normal',
    textDecorationLine: 'underline',
  } as const;
  const heading = { ...type.heading, borderBottomWidth: 0 };
  return {
    renderer: new ManualRenderer(link),
    theme: {
      colors: { text: colors.text, link: colors.primary, border: colors.border, code: colors.neutralTint },
    },
    styles: {
      text: type.body,
      li: type.body,
      em: type.body,
      strong: type.strong,
      link,
      h1: heading,
      h2: heading,
      h3: type.strong,
    },
  };
}

export function ManualView({ text }: { text: string }): ReactElement {
  const colors = useColors();
  return (
    <View>
      {useMarkdown(
        text,
        useMemo(() => optionsFor(colors), [colors]),
      )}
    </View>
  );
}
