-- The schema that the migrations add up to, for reading. Nothing runs this file.
-- `npm run schema` writes it, and a test fails when it is out of date.

CREATE TABLE acquaintances (
  owner_id uuid NOT NULL,
  target_id uuid NOT NULL,
  via text NOT NULL,
  PRIMARY KEY (target_id, owner_id, via),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (target_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (via = ANY (ARRAY['wrote'::text, 'friend'::text, 'liked'::text, 'accepted'::text]))
);
CREATE INDEX acquaintances_owner_id_target_id_idx ON acquaintances USING btree (owner_id, target_id);
CREATE INDEX acquaintances_written_to ON acquaintances USING btree (owner_id, target_id) WHERE via = 'wrote'::text;
CREATE TRIGGER note_answer_delete AFTER DELETE ON acquaintances FOR EACH ROW WHEN (old.via = 'wrote'::text) EXECUTE FUNCTION note_answer();
CREATE TRIGGER note_answer_insert AFTER INSERT ON acquaintances FOR EACH ROW WHEN (new.via = 'wrote'::text) EXECUTE FUNCTION note_answer();
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON acquaintances FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_target_id AFTER INSERT OR UPDATE OF target_id ON acquaintances FOR EACH ROW WHEN (has_left(new.target_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE answered_profiles (
  owner_id uuid NOT NULL,
  part smallint NOT NULL,
  numbers integer[] NOT NULL,
  PRIMARY KEY (owner_id, part),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON answered_profiles FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE answers_for_two (
  owner_id uuid NOT NULL,
  partner_id uuid NOT NULL,
  question_id text NOT NULL,
  offered boolean NOT NULL,
  sealed_text text,
  warning text,
  folded boolean NOT NULL DEFAULT false,
  PRIMARY KEY (owner_id, partner_id, question_id),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (partner_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX answers_for_two_partner_id_idx ON answers_for_two USING btree (partner_id);
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON answers_for_two FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_partner_id AFTER INSERT OR UPDATE OF partner_id ON answers_for_two FOR EACH ROW WHEN (has_left(new.partner_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE appeals (
  notice_id uuid NOT NULL,
  case_id uuid,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'pending'::text,
  answer text,
  UNIQUE (case_id),
  PRIMARY KEY (notice_id),
  FOREIGN KEY (case_id) REFERENCES cases(id) ON DELETE SET NULL,
  FOREIGN KEY (notice_id) REFERENCES notices(id) ON DELETE CASCADE,
  CHECK (status = ANY (ARRAY['pending'::text, 'accepted'::text, 'refused'::text, 'lapsed'::text]))
);

CREATE TABLE audit_log (
  id bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  at timestamp with time zone NOT NULL,
  action text NOT NULL,
  reason text,
  moderator_id uuid,
  user_id uuid,
  PRIMARY KEY (id),
  FOREIGN KEY (moderator_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (user_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX audit_log_at_idx ON audit_log USING btree (at);
CREATE INDEX audit_log_moderator_id_idx ON audit_log USING btree (moderator_id);
CREATE INDEX audit_log_user_id_id_idx ON audit_log USING btree (user_id, id);
CREATE TRIGGER append_only BEFORE DELETE ON audit_log FOR EACH ROW EXECUTE FUNCTION guard_audit_log();
CREATE TRIGGER never_changed BEFORE UPDATE ON audit_log FOR EACH ROW EXECUTE FUNCTION guard_audit_entry();
CREATE TRIGGER never_emptied BEFORE TRUNCATE ON audit_log FOR EACH STATEMENT EXECUTE FUNCTION guard_audit_log();

CREATE UNLOGGED TABLE auth_codes (
  id uuid NOT NULL,
  subject text NOT NULL,
  asker text,
  guesses_left integer NOT NULL,
  guesses_by_others integer NOT NULL DEFAULT 0,
  sent_at timestamp with time zone NOT NULL,
  mail_failed boolean NOT NULL DEFAULT false,
  used boolean NOT NULL DEFAULT false,
  PRIMARY KEY (id)
);
CREATE INDEX auth_codes_subject_idx ON auth_codes USING btree (subject);

CREATE TABLE blocks (
  owner_id uuid NOT NULL,
  target_id uuid NOT NULL,
  created_at timestamp with time zone NOT NULL,
  PRIMARY KEY (owner_id, target_id),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (target_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (owner_id <> target_id)
);
CREATE INDEX blocks_target_id_owner_id_idx ON blocks USING btree (target_id, owner_id);
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON blocks FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE cases (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  user_id uuid,
  revision_id uuid,
  priority smallint NOT NULL DEFAULT 1,
  opened_at timestamp with time zone NOT NULL,
  arrival bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  claimed_by uuid,
  claimed_until timestamp with time zone,
  closed_at timestamp with time zone,
  outcome text,
  PRIMARY KEY (id),
  FOREIGN KEY (claimed_by) REFERENCES users(id) ON DELETE SET NULL,
  FOREIGN KEY (user_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX cases_claimed_by_idx ON cases USING btree (claimed_by) WHERE claimed_by IS NOT NULL;
CREATE INDEX cases_closed_at_arrival_idx ON cases USING btree (closed_at, arrival) WHERE outcome IS NOT NULL;
CREATE INDEX cases_closed_at_idx ON cases USING btree (closed_at) WHERE closed_at IS NOT NULL;
CREATE INDEX cases_priority_opened_at_arrival_kind_user_id_idx ON cases USING btree (priority, opened_at, arrival) INCLUDE (kind, user_id) WHERE closed_at IS NULL;
CREATE INDEX cases_user_id_idx ON cases USING btree (user_id);
CREATE UNIQUE INDEX cases_user_id_kind_idx ON cases USING btree (user_id, kind) WHERE closed_at IS NULL AND (kind = ANY (ARRAY['profile'::text, 'verification'::text, 'report'::text, 'signal'::text]));
CREATE TRIGGER present_claimed_by AFTER INSERT OR UPDATE OF claimed_by ON cases FOR EACH ROW WHEN (has_left(new.claimed_by)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE choices (
  owner_id uuid NOT NULL,
  target_id uuid NOT NULL,
  kind text NOT NULL,
  about_kind text,
  about_id text,
  chosen_at timestamp with time zone NOT NULL,
  held boolean NOT NULL DEFAULT false,
  waiting boolean NOT NULL DEFAULT false,
  matched_at timestamp with time zone,
  celebrated boolean NOT NULL DEFAULT false,
  talking boolean NOT NULL DEFAULT false,
  PRIMARY KEY (owner_id, target_id),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (target_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (about_kind = ANY (ARRAY['photo'::text, 'prompt'::text, 'value'::text])),
  CHECK (owner_id <> target_id),
  CHECK ((about_kind IS NULL) = (about_id IS NULL)),
  CHECK (kind = 'like'::text OR about_kind IS NULL AND matched_at IS NULL AND NOT held AND NOT waiting),
  CHECK (kind = ANY (ARRAY['like'::text, 'pass'::text]))
);
CREATE INDEX choices_by_time ON choices USING btree (owner_id, chosen_at, target_id) WHERE isfinite(chosen_at);
CREATE INDEX choices_fresh ON choices USING btree (owner_id, matched_at, target_id) WHERE matched_at IS NOT NULL AND (NOT talking OR NOT celebrated);
CREATE INDEX choices_held ON choices USING btree (owner_id) WHERE held;
CREATE INDEX choices_matched ON choices USING btree (owner_id, matched_at, target_id) WHERE matched_at IS NOT NULL;
CREATE INDEX choices_new ON choices USING btree (owner_id, matched_at, target_id) WHERE matched_at IS NOT NULL AND NOT talking;
CREATE INDEX choices_target_id_owner_id_idx ON choices USING btree (target_id, owner_id);
CREATE INDEX choices_unseen ON choices USING btree (owner_id, matched_at, target_id) WHERE matched_at IS NOT NULL AND NOT celebrated;
CREATE INDEX choices_waiting ON choices USING btree (target_id, chosen_at, owner_id) WHERE waiting;
CREATE TRIGGER note_answer AFTER INSERT OR DELETE ON choices FOR EACH ROW EXECUTE FUNCTION note_answer();
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON choices FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_target_id AFTER INSERT OR UPDATE OF target_id ON choices FOR EACH ROW WHEN (has_left(new.target_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE coin_ledger (
  id bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  delta integer NOT NULL,
  reason text NOT NULL,
  store_transaction_id text,
  client_id uuid,
  created_at timestamp with time zone NOT NULL,
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (delta <> 0),
  CHECK (reason = ANY (ARRAY['purchase'::text, 'boost'::text, 'highlight_date'::text, 'refund'::text]))
);
CREATE INDEX coin_ledger_user_id_id_delta_idx ON coin_ledger USING btree (user_id, id) INCLUDE (delta);
CREATE UNIQUE INDEX coin_ledger_user_id_reason_client_id_idx ON coin_ledger USING btree (user_id, reason, client_id) WHERE client_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON coin_ledger FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_ledger_change();
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON coin_ledger FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE conversations (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  member_a uuid NOT NULL,
  member_b uuid NOT NULL,
  started_by uuid NOT NULL,
  started_at timestamp with time zone NOT NULL,
  closed_by uuid,
  last_seq integer NOT NULL DEFAULT 0,
  last_message_at timestamp with time zone NOT NULL,
  read_seq_a integer NOT NULL DEFAULT 0,
  read_seq_b integer NOT NULL DEFAULT 0,
  unread_a integer NOT NULL DEFAULT 0,
  unread_b integer NOT NULL DEFAULT 0,
  requested_of uuid,
  request_entries smallint NOT NULL DEFAULT 0,
  archived_a boolean NOT NULL DEFAULT false,
  archived_b boolean NOT NULL DEFAULT false,
  muted_a boolean NOT NULL DEFAULT false,
  muted_b boolean NOT NULL DEFAULT false,
  UNIQUE (member_a, member_b),
  PRIMARY KEY (id),
  FOREIGN KEY (member_a) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (member_b) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED,
  CHECK (member_a < member_b)
);
CREATE INDEX conversations_folder_a ON conversations USING btree (member_a, (
CASE
    WHEN archived_a THEN 'archive'::text
    WHEN requested_of = member_a THEN 'requests'::text
    ELSE 'inbox'::text
END), last_message_at, id);
CREATE INDEX conversations_folder_b ON conversations USING btree (member_b, (
CASE
    WHEN archived_b THEN 'archive'::text
    WHEN requested_of = member_b THEN 'requests'::text
    ELSE 'inbox'::text
END), last_message_at, id);
CREATE INDEX conversations_member_a_last_message_at_id_idx ON conversations USING btree (member_a, last_message_at, id);
CREATE INDEX conversations_member_b_last_message_at_id_idx ON conversations USING btree (member_b, last_message_at, id);
CREATE INDEX conversations_started_by_started_at_idx ON conversations USING btree (started_by, started_at);
CREATE INDEX conversations_unread_a ON conversations USING btree (member_a) WHERE unread_a > 0 AND NOT archived_a AND NOT muted_a;
CREATE INDEX conversations_unread_b ON conversations USING btree (member_b) WHERE unread_b > 0 AND NOT archived_b AND NOT muted_b;
CREATE TRIGGER match_talking AFTER INSERT ON conversations FOR EACH ROW EXECUTE FUNCTION note_match_talking();

CREATE TABLE date_safety (
  date_id uuid NOT NULL,
  user_id uuid NOT NULL,
  share_token text,
  share_time_zone text,
  remind_at timestamp with time zone,
  checked_in_at timestamp with time zone,
  met boolean,
  again boolean,
  UNIQUE (share_token),
  PRIMARY KEY (date_id, user_id),
  FOREIGN KEY (date_id) REFERENCES dates(id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX date_safety_remind_at_idx ON date_safety USING btree (remind_at) WHERE remind_at IS NOT NULL;
CREATE INDEX date_safety_user_id_idx ON date_safety USING btree (user_id);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON date_safety FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE dates (
  id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  proposer_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  status text NOT NULL,
  starts_at timestamp with time zone NOT NULL,
  place text NOT NULL,
  note text,
  highlighted boolean NOT NULL,
  created_at timestamp with time zone NOT NULL,
  accepted_at timestamp with time zone,
  remind_at timestamp with time zone,
  warning text,
  settled_at timestamp with time zone,
  suspended_role text,
  folded boolean NOT NULL DEFAULT false,
  PRIMARY KEY (id),
  FOREIGN KEY (conversation_id) REFERENCES conversations(id) ON DELETE CASCADE,
  FOREIGN KEY (proposer_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (recipient_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED,
  CHECK (status = ANY (ARRAY['proposed'::text, 'accepted'::text, 'declined'::text, 'countered'::text, 'cancelled'::text, 'lapsed'::text])),
  CHECK (suspended_role = ANY (ARRAY['proposer'::text, 'recipient'::text]))
);
CREATE UNIQUE INDEX dates_conversation_id_idx ON dates USING btree (conversation_id) WHERE status = 'proposed'::text;
CREATE INDEX dates_conversation_id_idx1 ON dates USING btree (conversation_id);
CREATE INDEX dates_proposer_id_least_id_idx ON dates USING btree (proposer_id, LEAST(starts_at, settled_at), id);
CREATE INDEX dates_proposer_id_starts_at_id_idx ON dates USING btree (proposer_id, starts_at, id);
CREATE INDEX dates_recipient_id_least_id_idx ON dates USING btree (recipient_id, LEAST(starts_at, settled_at), id);
CREATE INDEX dates_recipient_id_starts_at_id_idx ON dates USING btree (recipient_id, starts_at, id);
CREATE INDEX dates_remind_at_idx ON dates USING btree (remind_at) WHERE remind_at IS NOT NULL;

CREATE TABLE deal_breakers (
  user_id uuid NOT NULL,
  rules jsonb NOT NULL,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE TRIGGER log_ranking_insert AFTER INSERT OR DELETE OR UPDATE ON deal_breakers FOR EACH ROW WHEN (true) EXECUTE FUNCTION log_ranking_change();
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON deal_breakers FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE device_registrations (
  push_token text NOT NULL,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL,
  installation_id text NOT NULL,
  platform text NOT NULL,
  registered_at timestamp with time zone NOT NULL,
  PRIMARY KEY (push_token),
  FOREIGN KEY (session_id) REFERENCES sessions(id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (platform = ANY (ARRAY['ios'::text, 'android'::text]))
);
CREATE INDEX device_registrations_session_id_idx ON device_registrations USING btree (session_id);
CREATE INDEX device_registrations_user_id_idx ON device_registrations USING btree (user_id);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON device_registrations FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE evidence_messages (
  report_id uuid NOT NULL,
  "position" integer NOT NULL,
  from_reported boolean NOT NULL,
  kind text NOT NULL,
  text text,
  sent_at timestamp with time zone NOT NULL,
  PRIMARY KEY (report_id, "position"),
  FOREIGN KEY (report_id) REFERENCES reports(id) ON DELETE CASCADE
);

CREATE TABLE favourites (
  owner_id uuid NOT NULL,
  target_id uuid NOT NULL,
  created_at timestamp with time zone NOT NULL,
  PRIMARY KEY (target_id, owner_id),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (target_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (owner_id <> target_id)
);
CREATE INDEX favourites_owner_id_created_at_target_id_idx ON favourites USING btree (owner_id, created_at, target_id);
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON favourites FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_target_id AFTER INSERT OR UPDATE OF target_id ON favourites FOR EACH ROW WHEN (has_left(new.target_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE former_blocks (
  former_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  created_at timestamp with time zone NOT NULL,
  PRIMARY KEY (former_id, owner_id),
  FOREIGN KEY (former_id) REFERENCES former_members(user_id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX former_blocks_owner_id_idx ON former_blocks USING btree (owner_id);
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON former_blocks FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE former_members (
  user_id uuid NOT NULL,
  suspended_for text,
  left_at timestamp with time zone NOT NULL,
  successor_id uuid,
  only_talked boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id),
  FOREIGN KEY (successor_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (user_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX former_members_successor_id_idx ON former_members USING btree (successor_id);

CREATE TABLE friend_requests (
  requester_id uuid NOT NULL,
  addressee_id uuid NOT NULL,
  sent_at timestamp with time zone NOT NULL,
  open boolean NOT NULL,
  declined boolean NOT NULL DEFAULT false,
  PRIMARY KEY (requester_id, addressee_id),
  FOREIGN KEY (addressee_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (requester_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (requester_id <> addressee_id)
);
CREATE INDEX friend_requests_addressee_id_sent_at_requester_id_idx ON friend_requests USING btree (addressee_id, sent_at, requester_id);
CREATE INDEX friend_requests_requester_id_sent_at_addressee_id_idx ON friend_requests USING btree (requester_id, sent_at, addressee_id);
CREATE INDEX friend_requests_sent_at_idx ON friend_requests USING btree (sent_at) WHERE NOT open AND NOT declined;
CREATE TRIGGER present_addressee_id AFTER INSERT OR UPDATE OF addressee_id ON friend_requests FOR EACH ROW WHEN (has_left(new.addressee_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_requester_id AFTER INSERT OR UPDATE OF requester_id ON friend_requests FOR EACH ROW WHEN (has_left(new.requester_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE friendships (
  owner_id uuid NOT NULL,
  target_id uuid NOT NULL,
  created_at timestamp with time zone NOT NULL,
  PRIMARY KEY (target_id, owner_id),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (target_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX friendships_owner_id_created_at_target_id_idx ON friendships USING btree (owner_id, created_at, target_id);
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON friendships FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_target_id AFTER INSERT OR UPDATE OF target_id ON friendships FOR EACH ROW WHEN (has_left(new.target_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE installation (
  only_row boolean NOT NULL DEFAULT true,
  mode text NOT NULL,
  PRIMARY KEY (only_row),
  CHECK (only_row)
);

CREATE TABLE introduction_pools (
  number integer NOT NULL,
  member_ids uuid[] NOT NULL,
  PRIMARY KEY (number)
);

CREATE TABLE introduction_progress (
  only_row boolean NOT NULL DEFAULT true,
  day date NOT NULL,
  rounds_planned integer NOT NULL,
  PRIMARY KEY (only_row),
  CHECK (only_row)
);

CREATE TABLE introductions (
  member_a uuid NOT NULL,
  member_b uuid NOT NULL,
  day date NOT NULL,
  welcomed_at timestamp with time zone,
  PRIMARY KEY (member_a, member_b),
  FOREIGN KEY (member_a) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (member_b) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (member_a < member_b)
);
CREATE INDEX introductions_day_idx ON introductions USING btree (day);
CREATE INDEX introductions_member_a_day_idx ON introductions USING btree (member_a, day);
CREATE INDEX introductions_member_b_day_idx ON introductions USING btree (member_b, day);
CREATE TRIGGER present_member_a AFTER INSERT OR UPDATE OF member_a ON introductions FOR EACH ROW WHEN (has_left(new.member_a)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_member_b AFTER INSERT OR UPDATE OF member_b ON introductions FOR EACH ROW WHEN (has_left(new.member_b)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE mailings (
  user_id uuid NOT NULL,
  news_mailed_at timestamp with time zone,
  asked_after_visit_at timestamp with time zone,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON mailings FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE messages (
  conversation_id uuid NOT NULL,
  seq integer NOT NULL,
  id uuid NOT NULL,
  sender_id uuid NOT NULL,
  client_id uuid NOT NULL,
  kind text NOT NULL,
  text text,
  date_id uuid,
  warning text,
  sent_at timestamp with time zone NOT NULL,
  read_at timestamp with time zone,
  folded boolean NOT NULL DEFAULT false,
  question_id text,
  UNIQUE (sender_id, client_id),
  PRIMARY KEY (conversation_id, seq),
  FOREIGN KEY (conversation_id) REFERENCES conversations(id) ON DELETE CASCADE,
  CHECK ((text IS NOT NULL) = (kind = 'text'::text OR kind ~~ 'question%'::text) AND (question_id IS NOT NULL) = (kind ~~ 'question%'::text) AND (date_id IS NOT NULL) = (kind ~~ 'date%'::text)) NOT VALID
);
CREATE INDEX messages_sender_id_sent_at_idx ON messages USING btree (sender_id, sent_at);

CREATE TABLE notices (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  arrival bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  reason text,
  note text,
  after_report boolean NOT NULL DEFAULT false,
  about_user_id uuid,
  subject_id uuid,
  moderator_id uuid,
  created_at timestamp with time zone NOT NULL,
  read_at timestamp with time zone,
  withdrawn_at timestamp with time zone,
  report_case_id uuid,
  PRIMARY KEY (id),
  FOREIGN KEY (about_user_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (moderator_id) REFERENCES users(id) ON DELETE SET NULL,
  FOREIGN KEY (report_case_id) REFERENCES cases(id) ON DELETE SET NULL,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX notices_about_user_id_user_id_idx ON notices USING btree (about_user_id, user_id) WHERE about_user_id IS NOT NULL;
CREATE INDEX notices_created_at_idx ON notices USING btree (created_at);
CREATE INDEX notices_moderator_id_idx ON notices USING btree (moderator_id) WHERE moderator_id IS NOT NULL;
CREATE INDEX notices_report_case_id_idx ON notices USING btree (report_case_id) WHERE report_case_id IS NOT NULL;
CREATE INDEX notices_unread ON notices USING btree (user_id) WHERE read_at IS NULL;
CREATE INDEX notices_user_id_arrival_idx ON notices USING btree (user_id, arrival);
CREATE TRIGGER present_moderator_id AFTER INSERT OR UPDATE OF moderator_id ON notices FOR EACH ROW WHEN (has_left(new.moderator_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON notices FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE notification_settings (
  user_id uuid NOT NULL,
  choices jsonb NOT NULL,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON notification_settings FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE openers (
  user_id uuid NOT NULL,
  text_hash text NOT NULL,
  sent_at timestamp with time zone NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX openers_user_id_text_hash_idx ON openers USING btree (user_id, text_hash);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON openers FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE past_addresses (
  address_hash text NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (address_hash, user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX past_addresses_user_id_idx ON past_addresses USING btree (user_id);

CREATE TABLE photo_holds (
  photo_id uuid NOT NULL,
  holder_id uuid NOT NULL,
  PRIMARY KEY (photo_id, holder_id)
);
CREATE INDEX photo_holds_holder_id_idx ON photo_holds USING btree (holder_id);

CREATE TABLE photos (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  "position" integer,
  review_status text NOT NULL DEFAULT 'pending_review'::text,
  reject_reason text,
  blurhash text NOT NULL,
  perceptual_hash bit(64) NOT NULL,
  created_at timestamp with time zone NOT NULL,
  vouched_for boolean NOT NULL DEFAULT false,
  may_have_lookalike boolean NOT NULL DEFAULT false,
  crop jsonb,
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (review_status = ANY (ARRAY['pending_review'::text, 'approved'::text, 'rejected'::text]))
);
CREATE INDEX photos_created_at_idx ON photos USING btree (created_at) WHERE "position" IS NULL;
CREATE INDEX photos_substring_perceptual_hash_id_idx ON photos USING btree ((SUBSTRING(perceptual_hash FROM 1 FOR 21)::integer)) INCLUDE (perceptual_hash, id);
CREATE INDEX photos_substring_perceptual_hash_id_idx1 ON photos USING btree ((SUBSTRING(perceptual_hash FROM 22 FOR 21)::integer)) INCLUDE (perceptual_hash, id);
CREATE INDEX photos_substring_perceptual_hash_id_idx2 ON photos USING btree ((SUBSTRING(perceptual_hash FROM 43 FOR 22)::integer)) INCLUDE (perceptual_hash, id);
CREATE INDEX photos_user_id_position_id_blurhash_crop_idx ON photos USING btree (user_id, "position") INCLUDE (id, blurhash, crop) WHERE review_status = 'approved'::text AND "position" IS NOT NULL;
CREATE INDEX photos_user_id_position_idx ON photos USING btree (user_id, "position");
CREATE TRIGGER log_ranking_delete AFTER DELETE ON photos FOR EACH ROW WHEN (old.review_status = 'approved'::text AND old."position" IS NOT NULL) EXECUTE FUNCTION log_ranking_change();
CREATE TRIGGER log_ranking_insert AFTER INSERT ON photos FOR EACH ROW WHEN (new.review_status = 'approved'::text AND new."position" IS NOT NULL) EXECUTE FUNCTION log_ranking_change();
CREATE TRIGGER log_ranking_update AFTER UPDATE ON photos FOR EACH ROW WHEN ((old.review_status = 'approved'::text AND old."position" IS NOT NULL) <> (new.review_status = 'approved'::text AND new."position" IS NOT NULL)) EXECUTE FUNCTION log_ranking_change();
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON photos FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE profile_revisions (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  review_status text NOT NULL,
  reject_reason text,
  created_at timestamp with time zone NOT NULL,
  display_name text NOT NULL,
  birth_date date NOT NULL,
  gender text NOT NULL,
  city_id text NOT NULL,
  city text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  goal text NOT NULL,
  "values" text[] NOT NULL,
  interests text[] NOT NULL,
  religion text,
  children_wanted text,
  smoking text,
  marital_status text,
  has_children text,
  marriage_timing text,
  relocation text,
  faith_practice text,
  bio text,
  prompts jsonb NOT NULL DEFAULT '[]'::jsonb,
  former_birth_date date,
  occupation text,
  hometown text,
  education text,
  drinking text,
  settle_in text,
  height_cm smallint,
  height_range text,
  languages text[] NOT NULL DEFAULT '{}'::text[],
  captions jsonb NOT NULL DEFAULT '[]'::jsonb,
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (review_status = ANY (ARRAY['pending_review'::text, 'approved'::text, 'rejected'::text]))
);
CREATE INDEX profile_revisions_city_id_name_key_user_id_idx ON profile_revisions USING btree (city_id, name_key(display_name) COLLATE "C", user_id);
CREATE INDEX profile_revisions_id_display_name_gender_idx ON profile_revisions USING btree (id) INCLUDE (display_name, gender);
CREATE INDEX profile_revisions_name_key_user_id_idx ON profile_revisions USING btree (name_key(display_name) COLLATE "C", user_id);
CREATE INDEX profile_revisions_user_id_idx ON profile_revisions USING btree (user_id);
CREATE TRIGGER log_ranking_update AFTER UPDATE ON profile_revisions FOR EACH ROW WHEN (true) EXECUTE FUNCTION log_ranking_change();
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON profile_revisions FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE profiles (
  user_id uuid NOT NULL,
  latest_revision_id uuid NOT NULL,
  approved_revision_id uuid,
  seeking_gender text[] NOT NULL,
  age_min integer NOT NULL,
  age_max integer NOT NULL,
  max_distance_km integer,
  hide_age boolean NOT NULL DEFAULT false,
  hidden_from_search boolean NOT NULL DEFAULT false,
  paused boolean NOT NULL DEFAULT false,
  open_to_friendship boolean NOT NULL DEFAULT false,
  incognito boolean NOT NULL DEFAULT false,
  hide_last_active boolean NOT NULL DEFAULT false,
  consented_at timestamp with time zone,
  created_at timestamp with time zone NOT NULL,
  first_approved_at timestamp with time zone,
  taken_down_at timestamp with time zone,
  verified_at timestamp with time zone,
  boosted_until timestamp with time zone,
  own_country_only boolean NOT NULL DEFAULT false,
  number integer NOT NULL GENERATED ALWAYS AS IDENTITY,
  UNIQUE (approved_revision_id),
  UNIQUE (latest_revision_id),
  PRIMARY KEY (user_id),
  FOREIGN KEY (approved_revision_id) REFERENCES profile_revisions(id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (latest_revision_id) REFERENCES profile_revisions(id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (age_min <= age_max)
);
CREATE INDEX profiles_as_seen ON profiles USING btree (user_id) INCLUDE (approved_revision_id, taken_down_at, incognito, hide_age, hide_last_active, verified_at);
CREATE INDEX profiles_first_approved_at_idx ON profiles USING btree (first_approved_at);
CREATE TRIGGER log_ranking_insert AFTER INSERT OR DELETE OR UPDATE ON profiles FOR EACH ROW WHEN (true) EXECUTE FUNCTION log_ranking_change();
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON profiles FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE public_reports (
  case_id uuid NOT NULL,
  reason text NOT NULL,
  location text NOT NULL,
  explanation text NOT NULL,
  sender_name text,
  sender_email text,
  language text NOT NULL,
  PRIMARY KEY (case_id),
  FOREIGN KEY (case_id) REFERENCES cases(id) ON DELETE CASCADE
);

CREATE TABLE purchases (
  platform text NOT NULL,
  store_id text NOT NULL,
  kind text NOT NULL,
  user_id uuid,
  granted boolean NOT NULL,
  product_id text NOT NULL,
  standing text NOT NULL,
  coins integer NOT NULL,
  expires_at timestamp with time zone,
  renews_as text,
  replaces text,
  voided_order text,
  checked_at timestamp with time zone NOT NULL,
  next_check_at timestamp with time zone,
  PRIMARY KEY (platform, store_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE SET NULL,
  CHECK (coins >= 0),
  CHECK (kind = ANY (ARRAY['coins'::text, 'subscription'::text])),
  CHECK (platform = ANY (ARRAY['ios'::text, 'android'::text]))
);
CREATE INDEX purchases_next_check_at_idx ON purchases USING btree (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX purchases_replaces_idx ON purchases USING btree (replaces) WHERE replaces IS NOT NULL;
CREATE INDEX purchases_user_id_expires_at_idx ON purchases USING btree (user_id, expires_at);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON purchases FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE pushes (
  user_id uuid NOT NULL,
  key_hash text NOT NULL,
  request_id uuid NOT NULL,
  served_sessions uuid[] NOT NULL DEFAULT '{}'::uuid[],
  requested_at timestamp with time zone NOT NULL,
  told boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, key_hash),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX pushes_requested_at_idx ON pushes USING btree (requested_at);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON pushes FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE question_answers (
  user_id uuid NOT NULL,
  question_id text NOT NULL,
  answer text NOT NULL,
  accepted text[] NOT NULL,
  importance smallint NOT NULL,
  PRIMARY KEY (user_id, question_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (importance >= 0 AND importance <= 3)
);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON question_answers FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE ranking_changes (
  member_id uuid NOT NULL,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  marked boolean NOT NULL DEFAULT false
);
CREATE INDEX ranking_changes_transaction_id_idx ON ranking_changes USING btree (transaction_id);

CREATE TABLE ranking_trims (
  only_row boolean NOT NULL DEFAULT true,
  trims integer NOT NULL,
  PRIMARY KEY (only_row),
  CHECK (only_row)
);

CREATE UNLOGGED TABLE rate_limits (
  key text NOT NULL,
  count integer NOT NULL,
  resets_at timestamp with time zone NOT NULL,
  PRIMARY KEY (key)
);

CREATE TABLE receipts (
  id text NOT NULL,
  sealed_answer text,
  expires_at timestamp with time zone NOT NULL,
  PRIMARY KEY (id)
);
CREATE INDEX receipts_expires_at_idx ON receipts USING btree (expires_at);

CREATE TABLE reports (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL,
  reporter_id uuid,
  client_id uuid,
  reason text NOT NULL,
  text text,
  created_at timestamp with time zone NOT NULL,
  profile jsonb,
  photos jsonb NOT NULL,
  known_as text,
  UNIQUE (reporter_id, client_id),
  PRIMARY KEY (id),
  FOREIGN KEY (case_id) REFERENCES cases(id) ON DELETE CASCADE,
  FOREIGN KEY (reporter_id) REFERENCES users(id) ON DELETE SET NULL
);
CREATE INDEX reports_case_id_idx ON reports USING btree (case_id);
CREATE TRIGGER present_reporter_id AFTER INSERT OR UPDATE OF reporter_id ON reports FOR EACH ROW WHEN (has_left(new.reporter_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE request_settings (
  user_id uuid NOT NULL,
  first_contact text NOT NULL DEFAULT 'anyone'::text,
  hidden_words text[] NOT NULL DEFAULT '{}'::text[],
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (first_contact = ANY (ARRAY['anyone'::text, 'verified_only'::text, 'matches_only'::text]))
);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON request_settings FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE saved_searches (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  name text NOT NULL,
  filters jsonb NOT NULL,
  alert_from timestamp with time zone,
  alerted_at timestamp with time zone,
  news_from timestamp with time zone,
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX saved_searches_user_id_idx ON saved_searches USING btree (user_id);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON saved_searches FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE selfie_hashes (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  perceptual_hash bit(64) NOT NULL,
  sent_at timestamp with time zone NOT NULL,
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX selfie_hashes_substring_perceptual_hash_id_idx ON selfie_hashes USING btree ((SUBSTRING(perceptual_hash FROM 1 FOR 21)::integer)) INCLUDE (perceptual_hash, id);
CREATE INDEX selfie_hashes_substring_perceptual_hash_id_idx1 ON selfie_hashes USING btree ((SUBSTRING(perceptual_hash FROM 22 FOR 21)::integer)) INCLUDE (perceptual_hash, id);
CREATE INDEX selfie_hashes_substring_perceptual_hash_id_idx2 ON selfie_hashes USING btree ((SUBSTRING(perceptual_hash FROM 43 FOR 22)::integer)) INCLUDE (perceptual_hash, id);
CREATE INDEX selfie_hashes_user_id_sent_at_idx ON selfie_hashes USING btree (user_id, sent_at);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON selfie_hashes FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE sessions (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  generation integer NOT NULL DEFAULT 0,
  device_name text,
  created_at timestamp with time zone NOT NULL,
  refreshed_at timestamp with time zone NOT NULL,
  language text,
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX sessions_user_id_idx ON sessions USING btree (user_id);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON sessions FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE spent_likes (
  owner_id uuid NOT NULL,
  target_id uuid,
  spent_at timestamp with time zone NOT NULL,
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (target_id) REFERENCES users(id) ON DELETE SET NULL
);
CREATE INDEX spent_likes_owner_id_spent_at_idx ON spent_likes USING btree (owner_id, spent_at);
CREATE INDEX spent_likes_target_id_idx ON spent_likes USING btree (target_id);
CREATE TRIGGER present_owner_id AFTER INSERT OR UPDATE OF owner_id ON spent_likes FOR EACH ROW WHEN (has_left(new.owner_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_target_id AFTER INSERT OR UPDATE OF target_id ON spent_likes FOR EACH ROW WHEN (has_left(new.target_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE store_notices (
  platform text NOT NULL,
  id text NOT NULL,
  received_at timestamp with time zone NOT NULL,
  PRIMARY KEY (platform, id)
);
CREATE INDEX store_notices_received_at_idx ON store_notices USING btree (received_at);

CREATE TABLE tencent_accounts (
  user_id uuid NOT NULL,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON tencent_accounts FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE trial_notices (
  user_id uuid NOT NULL,
  ended boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON trial_notices FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE users (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text,
  role text NOT NULL DEFAULT 'member'::text,
  status text NOT NULL DEFAULT 'active'::text,
  language text NOT NULL DEFAULT 'pl'::text,
  created_at timestamp with time zone NOT NULL,
  install_trial_start timestamp with time zone,
  last_active_at timestamp with time zone NOT NULL,
  previous_visit_at timestamp with time zone,
  UNIQUE (email),
  PRIMARY KEY (id),
  CHECK ((email IS NULL) = (status = 'deleted'::text)),
  CHECK (role = ANY (ARRAY['member'::text, 'moderator'::text])),
  CHECK (status = ANY (ARRAY['active'::text, 'suspended'::text, 'deleted'::text]))
);
CREATE INDEX users_id_idx ON users USING btree (id) WHERE role = 'moderator'::text;
CREATE INDEX users_id_status_idx ON users USING btree (id) INCLUDE (status);
CREATE INDEX users_install_trial_start_idx ON users USING btree (install_trial_start);
CREATE INDEX users_last_active_at_idx ON users USING btree (last_active_at);
CREATE INDEX users_mailbox_of_idx ON users USING btree (mailbox_of(email));
CREATE TRIGGER log_ranking_activity AFTER UPDATE OF last_active_at ON users FOR EACH ROW WHEN (date((old.last_active_at AT TIME ZONE 'Europe/Warsaw'::text)) <> date((new.last_active_at AT TIME ZONE 'Europe/Warsaw'::text))) EXECUTE FUNCTION log_ranking_change();
CREATE TRIGGER log_ranking_update AFTER UPDATE OF status ON users FOR EACH ROW WHEN (old.status <> new.status) EXECUTE FUNCTION log_ranking_change();

CREATE TABLE verifications (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  pose text NOT NULL,
  expires_at timestamp with time zone NOT NULL,
  selfie bytea,
  sent_at timestamp with time zone,
  refused_for text,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON verifications FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE TABLE waiting_news (
  id bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  about_id uuid,
  kind text NOT NULL,
  link text NOT NULL,
  text jsonb NOT NULL,
  requested_at timestamp with time zone NOT NULL,
  due_at timestamp with time zone NOT NULL,
  batch_id uuid,
  PRIMARY KEY (id),
  FOREIGN KEY (about_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX waiting_news_about_id_idx ON waiting_news USING btree (about_id);
CREATE INDEX waiting_news_due_at_idx ON waiting_news USING btree (due_at) WHERE batch_id IS NULL;
CREATE INDEX waiting_news_user_id_batch_id_idx ON waiting_news USING btree (user_id, batch_id);
CREATE TRIGGER present_about_id AFTER INSERT OR UPDATE OF about_id ON waiting_news FOR EACH ROW WHEN (has_left(new.about_id)) EXECUTE FUNCTION refuse_late_write();
CREATE TRIGGER present_user_id AFTER INSERT OR UPDATE OF user_id ON waiting_news FOR EACH ROW WHEN (has_left(new.user_id)) EXECUTE FUNCTION refuse_late_write();

CREATE VIEW conversation_sides AS
 SELECT conversations.id,
    conversations.member_a AS user_id,
    conversations.member_b AS partner_id,
    conversations.closed_by,
    conversations.last_seq,
    conversations.last_message_at,
    conversations.read_seq_a AS read_seq,
        CASE
            WHEN conversations.requested_of = conversations.member_b THEN 0
            ELSE conversations.read_seq_b
        END AS partner_read_seq,
    conversations.unread_a AS unread,
    conversations.requested_of,
    conversations.request_entries,
    conversations.archived_a AS archived,
    conversations.muted_a AS muted,
        CASE
            WHEN conversations.archived_a THEN 'archive'::text
            WHEN conversations.requested_of = conversations.member_a THEN 'requests'::text
            ELSE 'inbox'::text
        END AS folder
   FROM conversations
UNION ALL
 SELECT conversations.id,
    conversations.member_b AS user_id,
    conversations.member_a AS partner_id,
    conversations.closed_by,
    conversations.last_seq,
    conversations.last_message_at,
    conversations.read_seq_b AS read_seq,
        CASE
            WHEN conversations.requested_of = conversations.member_a THEN 0
            ELSE conversations.read_seq_a
        END AS partner_read_seq,
    conversations.unread_b AS unread,
    conversations.requested_of,
    conversations.request_entries,
    conversations.archived_b AS archived,
    conversations.muted_b AS muted,
        CASE
            WHEN conversations.archived_b THEN 'archive'::text
            WHEN conversations.requested_of = conversations.member_b THEN 'requests'::text
            ELSE 'inbox'::text
        END AS folder
   FROM conversations;

CREATE OR REPLACE FUNCTION public.guard_audit_entry()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
      begin
        if new.user_id is null and to_jsonb(new) - 'user_id' = to_jsonb(old) - 'user_id'
          and exists (select from users where id = old.user_id and status = 'deleted') then
          return new;
        end if;
        raise exception 'the audit log is append-only';
      end $function$;

CREATE OR REPLACE FUNCTION public.guard_audit_log()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
    begin
      if tg_op = 'DELETE' and old.at < (select max(at) from audit_log) - interval '17520 hours' then
        return old;
      end if;
      raise exception 'the audit log is append-only';
    end $function$;

CREATE OR REPLACE FUNCTION public.has_left(member uuid)
 RETURNS boolean
 LANGUAGE plpgsql
 STRICT
AS $function$
    begin
      perform from users where id = member and status <> 'deleted' for key share;
      return not found;
    end $function$;

CREATE OR REPLACE FUNCTION public.log_ranking_change()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
    begin
      if tg_table_name = 'users' then
        insert into ranking_changes (member_id) values (new.id);
      else
        insert into ranking_changes (member_id) values (coalesce(new.user_id, old.user_id));
      end if;
      return null;
    end $function$;

CREATE OR REPLACE FUNCTION public.mailbox_of(email text)
 RETURNS text
 LANGUAGE sql
 IMMUTABLE PARALLEL SAFE STRICT
RETURN CASE WHEN (split_part(email, '@'::text, 2) = ANY (ARRAY['gmail.com'::text, 'googlemail.com'::text])) THEN (replace(split_part(split_part(email, '@'::text, 1), '+'::text, 1), '.'::text, ''::text) || '@gmail.com'::text) ELSE ((split_part(split_part(email, '@'::text, 1), '+'::text, 1) || '@'::text) || split_part(email, '@'::text, 2)) END;

CREATE OR REPLACE FUNCTION public.name_key(name text)
 RETURNS text
 LANGUAGE sql
 IMMUTABLE PARALLEL SAFE
RETURN lower(translate(regexp_replace(NORMALIZE(name, NFD), '[\u0300-\u036f]'::text, ''::text, 'g'::text), 'Łł'::text, 'll'::text));

CREATE OR REPLACE FUNCTION public.note_answer()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
    declare
      owner uuid := coalesce(new.owner_id, old.owner_id);
      target uuid := coalesce(new.target_id, old.target_id);
      profile integer := (select number from profiles join users on id = user_id
        where user_id = target and exists (select from users where id = owner));
    begin
      if profile is null then return null; end if;
      if exists (select from choices where owner_id = owner and target_id = target) or exists (
        select from acquaintances where owner_id = owner and target_id = target and via = 'wrote')
      then
        insert into answered_profiles as known values (owner, profile % 64, array[profile])
          on conflict (owner_id, part)
          do update set numbers = array_remove(known.numbers, profile) || profile;
      else
        update answered_profiles set numbers = array_remove(numbers, profile)
          where owner_id = owner and part = profile % 64;
      end if;
      return null;
    end $function$;

CREATE OR REPLACE FUNCTION public.note_match_talking()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
    begin
      update choices set talking = true where matched_at is not null
        and (owner_id, target_id) in ((new.member_a, new.member_b), (new.member_b, new.member_a));
      return null;
    end $function$;

CREATE OR REPLACE FUNCTION public.refuse_late_write()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
    begin
      raise foreign_key_violation using message = tg_table_name || ' names a member who has left';
    end $function$;

CREATE OR REPLACE FUNCTION public.refuse_ledger_change()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
      begin raise exception 'The coin ledger is append-only.'; end
    $function$;
