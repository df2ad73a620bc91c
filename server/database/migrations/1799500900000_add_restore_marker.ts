import type {MigrationInterface, QueryRunner} from 'typeorm';

export class AddRestoreMarker1799500900000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('ALTER TABLE server_identity ADD COLUMN table_oid bigint');
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('ALTER TABLE server_identity DROP COLUMN table_oid');
    }
}
