import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateSignIn1799400010000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE external_identities (
                issuer text,
                subject text,
                user_id text NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
                PRIMARY KEY (issuer, subject)
            );

            CREATE TABLE sso_flows (
                state_hash text PRIMARY KEY,
                browser_hash text NOT NULL,
                provider_id text NOT NULL,
                nonce text NOT NULL,
                code_verifier text NOT NULL,
                purpose json NOT NULL,
                started_ts bigint NOT NULL,
                expires_ts bigint NOT NULL
            );

            CREATE TABLE saml_assertions (
                assertion_key text PRIMARY KEY,
                expires_ts bigint NOT NULL
            );

            CREATE TABLE login_tokens (
                token_hash text PRIMARY KEY,
                user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
                approver_token_hash text,
                expires_ts bigint NOT NULL
            );

            CREATE TABLE login_rendezvous (
                rendezvous_id text PRIMARY KEY,
                messages text[] NOT NULL,
                is_approved boolean NOT NULL,
                expires_ts bigint NOT NULL
            );

            CREATE TABLE mailed_codes (
                user_id text REFERENCES users ON DELETE CASCADE,
                purpose text,
                code_hash text NOT NULL,
                attempt_count integer NOT NULL,
                expires_ts bigint NOT NULL,
                PRIMARY KEY (user_id, purpose)
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE mailed_codes, login_rendezvous, login_tokens, saml_assertions, sso_flows, external_identities');
    }
}
