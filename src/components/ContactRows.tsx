import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';

import {contacts} from '../constants/strings/common';
import {sizes, spacing} from '../constants/theme';
import {showToast} from '../store/overlays';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ZERO_WIDTH_SPACE = '\u200b';

interface LinkRowProps {
  icon: IconName;
  text: string;
  label: string;
  /** Shown when no installed app opens `url`. */
  failureMessage: string;
  url: string;
}

function LinkRow({icon, text, label, failureMessage, url}: LinkRowProps): ReactElement {
  const openUrl = (): void => void Linking.openURL(url).catch(() => showToast(failureMessage));
  return (
    <Touchable role="link" aria-label={label} onPress={openUrl} style={styles.row}>
      <Icon name={icon} color="primary" />
      <AppText color="primary" weight="medium" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** Returns the digits of the first number in `phone`, without a label, an extension or a second number. */
function getDialledNumber(phone: string): string {
  return (/\+?\d[\d\s()./-]*/.exec(phone)?.[0] ?? '').replace(/[^+\d]/g, '');
}

/** A card's phone number, which opens the dialler. */
export function PhoneRow({phone}: {phone: string}): ReactElement {
  return (
    <LinkRow
      icon="phone-outline"
      text={phone}
      label={contacts.call(phone)}
      failureMessage={contacts.noPhoneApp}
      url={`tel:${getDialledNumber(phone)}`}
    />
  );
}

/** A card's email address, which opens the mail app. A long one wraps at its punctuation. */
export function EmailRow({email}: {email: string}): ReactElement {
  return (
    <LinkRow
      icon="email-outline"
      text={email.replace(/[@._]/g, `${ZERO_WIDTH_SPACE}$&`)}
      label={contacts.email(email)}
      failureMessage={contacts.noMailApp}
      url={`mailto:${email}`}
    />
  );
}

const styles = StyleSheet.create({
  // The margin takes back the card's gap, which the touch target already provides.
  row: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flex: 1},
});
