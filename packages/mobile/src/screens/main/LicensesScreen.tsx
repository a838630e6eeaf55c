// The fonts and open-source packages in the app, each with its licence.

import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import licenses from '../../config/licenses.json';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';

type Notice = (typeof licenses.notices)[number];

function formatNotice({ license, copyright, termsIndex }: Notice): string {
  const terms =
    licenses.terms[termsIndex] || `Published under the ${license} licence.`;
  return `${copyright}\n\n${terms}`.trim();
}

export function LicensesScreen() {
  const { colors } = useTheme();
  // The notice outlives isSheetOpen, so its text stays while the sheet closes.
  const [selectedNotice, setSelectedNotice] = useState<Notice | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openNotice(notice: Notice) {
    setSelectedNotice(notice);
    setIsSheetOpen(true);
  }

  return (
    <Screen title="Licences" isScrollable={false}>
      <FlatList
        data={licenses.notices}
        keyExtractor={notice => notice.name}
        initialNumToRender={20}
        style={[styles.card, { backgroundColor: colors.card }]}
        renderItem={({ item: notice, index }) => (
          <View
            style={
              index > 0 && [styles.separator, { borderColor: colors.border }]
            }
          >
            <Row
              title={notice.name}
              subtitle={notice.license}
              onPress={() => openNotice(notice)}
            />
          </View>
        )}
      />
      {selectedNotice && (
        <Sheet
          title={selectedNotice.name}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText variant="footnote" color="textMuted">
            {formatNotice(selectedNotice)}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACE.lg, borderRadius: RADIUS.lg },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
});
