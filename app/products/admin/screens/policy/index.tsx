import {fetchPolicyWithPartners} from '@admin/actions/policy';
import AdminResource from '@admin/components/admin_resource';
import FormScrollView from '@components/form_scroll_view';
import {useSession} from '@context/session';

import AddServersForm from './add_servers_form';
import GuestAccessCard from './guest_access_card';
import PartnersCard from './partners_card';

type Props = {
    serverText: string;
    onChangeServerText: (text: string) => void;
};

export default function PolicyTab({serverText, onChangeServerText}: Props) {
    const session = useSession();
    return (
        <AdminResource
            queryKey={['policy']}
            fetchData={() => fetchPolicyWithPartners(session)}
        >
            {({federationAllow, guestAccess, partners}) => (
                <FormScrollView>
                    <GuestAccessCard isEnabled={guestAccess} />
                    <PartnersCard
                        allowList={federationAllow}
                        partners={partners}
                    />
                    <AddServersForm
                        allowList={federationAllow}
                        text={serverText}
                        onChangeText={onChangeServerText}
                    />
                </FormScrollView>
            )}
        </AdminResource>
    );
}
