import { Notice } from '../../ui';

export const CLOSING_WARNING = (
  <Notice
    tone="danger"
    message="This also freezes your account and asks us to delete it. You cannot take that back."
  />
);
