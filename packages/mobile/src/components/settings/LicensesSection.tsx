// The licences of the fonts and packages in the app. Each opens its notices.

import { groupBy } from 'es-toolkit/array/groupBy';
import { useState } from 'react';

import licenses from '../../config/licenses.json';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';

type Notices = typeof licenses.notices;

const NOTICES_BY_LICENSE = groupBy(licenses.notices, notice => notice.license);
const MAX_NAMED_COUNT = 2;

function summarizeNotices(notices: Notices): string {
  return notices.length > MAX_NAMED_COUNT
    ? `${notices.length} packages`
    : notices.map(notice => notice.name).join(', ');
}

/** One text for each wording of the terms, headed by the packages that use it. */
function formatNotices(notices: Notices): string[] {
  const groups = groupBy(notices, notice => notice.termsIndex);
  return Object.entries(groups).map(([termsIndex, group]) => {
    const credits = group.map(({ name, copyright }) =>
      `${name}\n${copyright}`.trim()
    );
    return [...credits, licenses.terms[Number(termsIndex)]].join('\n\n').trim();
  });
}

export function LicensesSection() {
  // The licence outlives isSheetOpen, so its text stays while the sheet closes.
  const [selectedLicense, setSelectedLicense] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openLicense(license: string) {
    setSelectedLicense(license);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Section title="Licences">
        {Object.entries(NOTICES_BY_LICENSE).map(([license, notices]) => (
          <Row
            key={license}
            title={license}
            subtitle={summarizeNotices(notices)}
            onPress={() => openLicense(license)}
          />
        ))}
      </Section>
      <Sheet
        title={selectedLicense}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {formatNotices(NOTICES_BY_LICENSE[selectedLicense] ?? []).map(text => (
          <AppText key={text} variant="footnote" color="textMuted">
            {text}
          </AppText>
        ))}
      </Sheet>
    </>
  );
}
