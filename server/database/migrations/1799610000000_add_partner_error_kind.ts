import type {MigrationInterface, QueryRunner} from 'typeorm';

export class AddPartnerErrorKind1799610000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('ALTER TABLE federation_contacts ADD COLUMN last_error_kind text');
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('ALTER TABLE federation_contacts DROP COLUMN last_error_kind');
    }
}
