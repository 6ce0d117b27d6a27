import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { formatCount } from '@/utils/format';

import type { LicenseNotice } from './notices';

/** A licence's row, which expands to its components and its text. */
export function LicenseSection({ notice }: { notice: LicenseNotice }): ReactElement {
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View style={[styles.section, { borderColor: palette.hairline }]}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => setIsExpanded(!isExpanded)}>
        <View style={styles.rowText}>
          <AppText>{notice.title}</AppText>
          <AppText variant="footnote" color="secondaryText">
            {formatCount(notice.components.length, 'component')}
          </AppText>
        </View>
        <Chevron size={20} color={palette.secondaryText} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {notice.components.map(({ name, attribution, sourceUrl }) => (
            <AppText key={name} variant="footnote" color="secondaryText" selectable>
              <AppText variant="footnote" isBold>
                {name}
              </AppText>
              {[attribution, sourceUrl].map((line) => (line ? `\n${line}` : ''))}
            </AppText>
          ))}
          {/* One view per paragraph: iOS leaves a very tall text view blank. */}
          <View style={[styles.licenseText, { backgroundColor: palette.surface }]}>
            {notice.paragraphs.map((paragraph, index) => (
              <AppText key={index} variant="footnote">
                {paragraph}
              </AppText>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  rowText: { flex: 1 },
  details: { gap: SPACING.sm + SPACING.xs, paddingBottom: SPACING.md },
  licenseText: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
});
