import { memo, useDeferredValue, useState } from 'react';

import { SearchBox } from '../../components/controls/SearchBox';
import { EmptyState } from '../../components/feedback/EmptyState';
import { KeyboardSpace } from '../../components/layout/KeyboardSpace';
import { List } from '../../components/layout/List';
import { Footnote } from '../../components/layout/Section';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppData, useAppStore } from '../../hooks/store/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { formatCount } from '../../models/format';
import { searchJobs, type Job } from '../../models/job';
import { JobMenu } from './JobMenu';
import { JobRow } from './JobRow';

const JobList = memo(function JobList({ query }: { query: string }) {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const attemptAction = useAttempt();
  const jobs = useAppData((data) => data.jobs);
  const [menuJob, setMenuJob] = useState<Job | null>(null);

  async function openJob(job: Job) {
    if (await attemptAction(() => store.switchJob(job.id)))
      navigation.popTo('Tabs', { screen: 'Roofline' });
  }

  return (
    <>
      <List
        data={searchJobs(jobs, query)}
        keyExtractor={(job) => job.id}
        renderRow={(job) => <JobRow job={job} onOpen={openJob} onOpenMenu={setMenuJob} />}
        emptyState={
          <EmptyState
            title="No job matches"
            message="Search by a word from its name, address or note."
          />
        }
        footer={
          jobs.length === 1 ? (
            <Footnote>Start a job for each house. Each keeps its own edges and list.</Footnote>
          ) : undefined
        }
      />
      {menuJob && <JobMenu job={menuJob} onClose={() => setMenuJob(null)} />}
    </>
  );
});

export function JobsScreen() {
  const navigation = useAppNavigation();
  const jobCount = useAppData((data) => data.jobs.length);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hasSearch = jobCount > 1 || query !== '';

  return (
    <StackScreen
      title="Jobs"
      subtitle={formatCount(jobCount, 'job')}
      action={{ label: 'New job', onPress: () => navigation.navigate('JobDetails', {}) }}
      pinnedContent={
        hasSearch && (
          <SearchBox
            label="Search jobs"
            placeholder="Search name, address or note"
            query={query}
            onChange={setQuery}
          />
        )
      }
      isScrollable={false}
    >
      <KeyboardSpace>
        <JobList query={deferredQuery} />
      </KeyboardSpace>
    </StackScreen>
  );
}
