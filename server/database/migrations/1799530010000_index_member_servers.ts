import type {MigrationInterface, QueryRunner} from 'typeorm';

export class IndexMemberServers1799530010000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            "CREATE INDEX room_members_server_idx ON room_members (room_id, membership, substr(user_id, strpos(user_id, ':') + 1))",
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP INDEX room_members_server_idx');
    }
}
