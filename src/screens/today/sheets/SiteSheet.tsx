import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { getSiteRotation } from '@domain/applicationSites';
import { APPLICATION_SITES } from '@domain/schemas';
import { useAppStore, useInitialData } from '@hooks/useAppStore';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { commonText } from '@i18n/common';
import { siteLabel } from '@i18n/labels';
import { siteText } from '@i18n/sites';
import { layout } from '@theme/layout';
import { SiteMap, SiteMarker } from './SiteMap';

interface SiteSheetProps {
  onClose: () => void;
}

export function SiteSheet({ onClose }: SiteSheetProps) {
  const { actions } = useAppStore();
  const navigation = useRootNavigation();
  const { events, settings } = useInitialData();
  const { run, errorMessage } = useAsyncAction();
  const rotation = getSiteRotation(events, settings.disabledSites);
  const [site, setSite] = useState(rotation.currentSite);
  const legend = [
    { state: 'suggested', legendSite: rotation.suggestedSite },
    { state: 'previous', legendSite: rotation.previousSite },
  ] as const;

  function saveSite() {
    run(async () => {
      if (site) {
        await actions.setApplicationSite(site);
      }
      onClose();
    });
  }

  return (
    <ConfirmationSheet
      title={siteText.question}
      message={site ? siteLabel[site] : siteText.instruction}
      confirmLabel={commonText.save}
      isDisabled={site === null}
      errorMessage={errorMessage}
      onConfirm={saveSite}
      onClose={onClose}
    >
      <SiteMap
        sites={APPLICATION_SITES.filter((candidate) => !settings.disabledSites.includes(candidate))}
        rotation={rotation}
        value={site}
        onChange={setSite}
      />
      {legend.map(
        ({ state, legendSite }) =>
          legendSite && (
            <View key={state} style={layout.row}>
              <SiteMarker state={state} />
              <AppText
                style={layout.fill}
              >{`${siteText[state]}: ${siteLabel[legendSite]}`}</AppText>
            </View>
          ),
      )}
      <Button
        label={siteText.chooseSites}
        variant="text"
        onPress={() => {
          onClose();
          navigation.navigate('ApplicationSites');
        }}
      />
    </ConfirmationSheet>
  );
}
