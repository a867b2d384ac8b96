import { Footnote } from '@components/ui/Footnote';
import { ListGroup } from '@components/ui/ListGroup';
import { StackScreen } from '@components/ui/StackScreen';
import { SwitchRow } from '@components/ui/SwitchRow';
import { useToastPresenter } from '@components/ui/ToastHost';
import { APPLICATION_SITES, type ApplicationSite } from '@domain/schemas';
import { useAppStore, useSettings } from '@hooks/useAppStore';
import { useToastAction } from '@hooks/useToastAction';
import { siteLabel } from '@i18n/labels';
import { siteText } from '@i18n/sites';

export function ApplicationSitesScreen() {
  const { actions } = useAppStore();
  const { disabledSites } = useSettings();
  const showToast = useToastPresenter();
  const runAction = useToastAction();

  function setSiteEnabled(site: ApplicationSite, isEnabled: boolean) {
    const nextSites = isEnabled
      ? disabledSites.filter((other) => other !== site)
      : [...disabledSites, site];
    if (nextSites.length === APPLICATION_SITES.length) {
      showToast({ message: siteText.lastSiteError, isError: true });
    } else {
      runAction(() => actions.updateSettings({ disabledSites: nextSites }));
    }
  }

  return (
    <StackScreen title={siteText.settingsTitle}>
      <Footnote text={siteText.settingsMessage} />
      <ListGroup>
        {APPLICATION_SITES.map((site) => (
          <SwitchRow
            key={site}
            title={siteLabel[site]}
            isOn={!disabledSites.includes(site)}
            onChange={(isEnabled) => {
              setSiteEnabled(site, isEnabled);
            }}
          />
        ))}
      </ListGroup>
    </StackScreen>
  );
}
