import { useState } from 'react';
import { EmptyState, ErrorState, Screen, SkeletonList } from '../../components/common';
import { AnalysisLinks } from '../../components/home/AnalysisLinks';
import { CriticalHazardBanners } from '../../components/home/CriticalHazardBanners';
import { FirstJhaPrompt } from '../../components/home/FirstJhaPrompt';
import { OpenHazardTiles } from '../../components/home/OpenHazardTiles';
import { ProbabilityCard } from '../../components/home/ProbabilityCard';
import { SiteScoreCard } from '../../components/home/SiteScoreCard';
import { SiteSwitcherSheet } from '../../components/home/SiteSwitcherSheet';
import { JhaHomeSection } from '../../components/jha/JhaHomeSection';
import { InboxButton } from '../../components/notifications/InboxButton';
import { PushPermissionCard } from '../../components/notifications/PushPrompts';
import { OshaReminders } from '../../components/osha/OshaReminders';
import { SyncStatusPill } from '../../components/sync/SyncStatusPill';
import { TasksDueThisWeek } from '../../components/tasks/TasksDueThisWeek';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useCurrentSite, useSites } from '../../hooks/useSites';
import { useSiteDate } from '../../hooks/useSiteTime';
import { useHasSynced, useSyncNow } from '../../hooks/useSync';
import { formatDate } from '../../utils/siteTime';

function HomeSections({ site }) {
  return (
    <>
      <SiteScoreCard site={site} />
      <OshaReminders />
      <CriticalHazardBanners site={site} />
      <PushPermissionCard />
      <FirstJhaPrompt site={site} />
      <OpenHazardTiles site={site} />
      <ProbabilityCard site={site} />
      <JhaHomeSection site={site} />
      <TasksDueThisWeek site={site} />
      <AnalysisLinks />
    </>
  );
}

function HomeContent({ site, onRetry }) {
  const isLoading = useIsLoadingRecords();
  const hasSynced = useHasSynced();
  // Home shows open records, so it does not wait for the closed ones to be read from storage.
  if (isLoading && !hasSynced) return <SkeletonList heights={[164, 96, 190]} />;
  if (!hasSynced) return <ErrorState title="Couldn’t load your sites" onRetry={onRetry} />;
  if (site) return <HomeSections site={site} />;
  return (
    <EmptyState
      icon="location-outline"
      title="You have no active site"
      message="Ask an admin to give you access to one."
    />
  );
}

export function HomeScreen() {
  const sites = useSites();
  const site = useCurrentSite();
  const today = useSiteDate();
  const syncNow = useSyncNow();
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <Screen
      isTab
      eyebrow={formatDate(today, 'dddd, MMM D')}
      title={site?.name ?? 'Home'}
      titleLabel={`Switch site: ${site?.name}`}
      onTitlePress={sites.length > 1 ? () => setIsSwitching(true) : undefined}
      right={
        <>
          <SyncStatusPill />
          <InboxButton />
        </>
      }
      onRefresh={syncNow}
    >
      <HomeContent site={site} onRetry={syncNow} />
      {isSwitching && (
        <SiteSwitcherSheet
          sites={sites}
          currentSiteId={site?.id}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </Screen>
  );
}
