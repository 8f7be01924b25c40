import { useLingui } from '@lingui/react/macro';
import { ArrowLeft, ArrowRight, Languages } from 'lucide';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { chooseLocale } from '../i18n/locale';
import { useFormat } from '../i18n/use-format';
import { Button } from './button';
import { Logo } from './logo';
import { Row } from './stack';
import { Text } from './text';
import { space } from './tokens';

/** Set by the navigator on screens that have another beneath them. */
export const GoBackContext = createContext<(() => void) | undefined>(undefined);

function LanguageSwitch(): ReactElement {
  const other = useFormat().locale === 'en' ? 'ar' : 'en';
  const label = { ar: 'العربية', en: 'English' }[other];
  // Offline, the other language cannot load. The choice is kept for the next visit.
  return (
    <Button
      kind="quiet"
      icon={Languages}
      label={label}
      onPress={() => void chooseLocale(other).catch(() => undefined)}
    />
  );
}

export function TopBar({ title, actions }: { title?: string; actions?: ReactNode }): ReactElement {
  const { t } = useLingui();
  const goBack = useContext(GoBackContext);
  const backIcon = useFormat().direction === 'rtl' ? ArrowRight : ArrowLeft;

  return (
    <Row role="banner" style={{ minHeight: 56, paddingStart: goBack ? space.xs : space.lg, paddingEnd: space.xs }}>
      {goBack ? <Button kind="quiet" iconOnly icon={backIcon} label={t`Back`} onPress={goBack} /> : <Logo size={28} />}
      <Text
        variant={title ? 'heading' : 'label'}
        ink={title ? 'ink' : 'muted'}
        headingLevel={title ? 1 : undefined}
        numberOfLines={1}
        style={{ flex: 1 }}
      >
        {title ?? 'Virtual Queue'}
      </Text>
      <Row style={{ gap: 0 }}>
        {actions}
        <LanguageSwitch />
      </Row>
    </Row>
  );
}
