import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/ui/AppText';
import { Glyph } from '@components/ui/Glyph';
import { ScalingPressable } from '@components/ui/ScalingPressable';
import type { SiteRotation } from '@domain/applicationSites';
import type { ApplicationSite } from '@domain/schemas';
import { useTheme } from '@hooks/useTheme';
import { siteLabel } from '@i18n/labels';
import { siteText } from '@i18n/sites';
import { layout } from '@theme/layout';
import { radii, sizes } from '@theme/metrics';
import { BodyFigure, FIGURE_WIDTH } from './BodyFigure';

type Side = 'front' | 'back';

/** `x` is measured from the figure's centre line. The front is drawn as in a mirror. */
const sitePositions: Record<ApplicationSite, { side: Side; x: number; y: number }> = {
  leftArm: { side: 'front', x: -52, y: 98 },
  rightArm: { side: 'front', x: 52, y: 98 },
  leftAbdomen: { side: 'front', x: -22, y: 168 },
  rightAbdomen: { side: 'front', x: 22, y: 168 },
  leftBack: { side: 'back', x: -22, y: 82 },
  rightBack: { side: 'back', x: 22, y: 82 },
  leftButtock: { side: 'back', x: -22, y: 190 },
  rightButtock: { side: 'back', x: 22, y: 190 },
};

const markerAppearance = {
  selected: { icon: Check, background: 'primary', border: 'primary', foreground: 'onPrimary' },
  suggested: {
    icon: Star,
    background: 'primaryContainer',
    border: 'primary',
    foreground: 'primary',
  },
  previous: {
    icon: History,
    background: 'warningContainer',
    border: 'warning',
    foreground: 'warning',
  },
  available: {
    icon: null,
    background: 'surface',
    border: 'textTertiary',
    foreground: 'textTertiary',
  },
} as const;

type MarkerState = keyof typeof markerAppearance;

export function SiteMarker({ state }: { state: MarkerState }) {
  const { colors } = useTheme();
  const { icon, background, border, foreground } = markerAppearance[state];
  return (
    <View
      style={[
        styles.marker,
        layout.centered,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {icon && <Glyph icon={icon} color={foreground} size={15} />}
    </View>
  );
}

interface SiteMapProps {
  sites: ApplicationSite[];
  rotation: SiteRotation;
  value: ApplicationSite | null;
  onChange: (site: ApplicationSite) => void;
}

export function SiteMap({ sites, rotation, value, onChange }: SiteMapProps) {
  function renderSite(site: ApplicationSite) {
    const { x, y } = sitePositions[site];
    const hint = (['previous', 'suggested'] as const).find(
      (name) => rotation[`${name}Site`] === site,
    );
    return (
      <ScalingPressable
        key={site}
        role="radio"
        aria-label={hint ? `${siteLabel[site]}, ${siteText[hint]}` : siteLabel[site]}
        aria-checked={site === value}
        onPress={() => {
          onChange(site);
        }}
        style={[styles.target, layout.centered, { left: FIGURE_WIDTH / 2 + x, top: y }]}
      >
        <SiteMarker state={site === value ? 'selected' : (hint ?? 'available')} />
      </ScalingPressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={siteText.question} style={styles.map}>
      {(['front', 'back'] as const).map((side) => (
        <View key={side}>
          <BodyFigure side={side} />
          {sites.filter((site) => sitePositions[site].side === side).map(renderSite)}
          <View aria-hidden style={styles.caption}>
            {[siteText.left, siteText[side], siteText.right].map((label, index) => (
              <AppText
                key={label}
                variant={index === 1 ? 'captionStrong' : 'caption'}
                color="textSecondary"
                isConstrained
              >
                {label}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  caption: { flexDirection: 'row', justifyContent: 'space-evenly' },
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
  },
  marker: { width: 26, height: 26, borderWidth: 1.5, borderRadius: radii.tag },
});
