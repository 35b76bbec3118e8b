import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { useRead } from '../api/hooks.ts';
import { useStaff } from '../api/session.ts';
import { type ConsolePage, SECTIONS, useFeatures } from '../feature.ts';
import { mayOpen } from './may-open.ts';
import classes from './shell.module.css';

export function SideBar(): ReactNode {
  const staff = useStaff();
  const pages = useFeatures()
    .flatMap((feature) => feature.pages ?? [])
    .filter((page) => mayOpen(staff, page));
  return (
    <nav className={classes.bar} aria-label="Pages">
      <a className={classes.skip} href="#page">
        Skip to the page
      </a>
      <div className={classes.name}>
        <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={26} />
        Naira Wallet
      </div>
      {SECTIONS.map((section) => {
        const listed = pages.filter(({ nav }) => nav?.section === section);
        return (
          listed.length > 0 && (
            <div key={section}>
              {section !== 'Overview' && <div className={classes.section}>{section}</div>}
              {listed.map((page) => (
                <PageLink key={page.path} {...page} />
              ))}
            </div>
          )
        );
      })}
    </nav>
  );
}

function PageLink({ path, title, nav }: ConsolePage): ReactNode {
  const queues =
    useRead('GET /ops/v1/queues').data?.items.filter(({ name }) => nav?.queues?.includes(name)) ?? [];
  const count = queues.reduce((sum, queue) => sum + queue.count, 0);
  return (
    <NavLink to={`/${path.split('/:')[0]}`} className={classes.link}>
      {nav && <nav.icon size={16} />}
      {title}
      {count > 0 && (
        <span className={classes.count}>
          {count}
          {queues.some(({ hasMore }) => hasMore) && '+'}
        </span>
      )}
    </NavLink>
  );
}
