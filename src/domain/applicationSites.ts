import { isDoneNewPatch, replaceEvent } from './events';
import { APPLICATION_SITES, type ApplicationSite, type PatchEvent } from './schemas';

export interface SiteRotation {
  currentSite: ApplicationSite | null;
  /** The most recent site before the current patch. */
  previousSite: ApplicationSite | null;
  /** The enabled site that was used least recently before the current patch. */
  suggestedSite: ApplicationSite | null;
}

export function getSiteRotation(
  events: PatchEvent[],
  disabledSites: ApplicationSite[],
): SiteRotation {
  const sites = events.filter(isDoneNewPatch).map((patch) => patch.applicationSite);
  const earlierSites = sites.slice(0, -1);
  const enabledSites = APPLICATION_SITES.filter((site) => !disabledSites.includes(site));
  enabledSites.sort(
    (first, second) => earlierSites.lastIndexOf(first) - earlierSites.lastIndexOf(second),
  );
  return {
    currentSite: sites.at(-1) ?? null,
    previousSite: earlierSites.findLast((site) => site !== null) ?? null,
    suggestedSite: enabledSites[0] ?? null,
  };
}

export function setCurrentSite(
  events: PatchEvent[],
  applicationSite: ApplicationSite,
): PatchEvent[] {
  const latestPatch = events.findLast(isDoneNewPatch);
  return latestPatch ? replaceEvent(events, { ...latestPatch, applicationSite }) : events;
}
