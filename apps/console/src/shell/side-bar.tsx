import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { useRead } from '../api/hooks.ts';
import { useStaff } from '../api/session.ts';
import { type ConsolePage, SECTIONS, addressOf, mayOpen, useFeatures } from '../feature.ts';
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

function PageLink(page: ConsolePage): ReactNode {
  const { title, nav } = page;
  const queue = useRead('GET /ops/v1/queues').data?.items.find(({ name }) => name === nav?.queue);
  return (
    <NavLink to={addressOf(page)} className={classes.link}>
      {nav && <nav.icon size={16} />}
      {title}
      {queue && queue.count > 0 && (
        <span className={classes.count}>
          {queue.count}
          {queue.hasMore && '+'}
        </span>
      )}
    </NavLink>
  );
}
