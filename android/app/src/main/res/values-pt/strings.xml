<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_code">pt</string>

    <string name="accessibility_summary">Mantém sua tela de bloqueio em primeiro plano</string>
    <string name="accessibility_description">O Paraph usa este serviço para saber qual app está na tela e em qual está tocando uma chamada ou um alarme. Assim ele pode manter sua tela de bloqueio em primeiro plano, fechar o painel de notificações enquanto o celular está bloqueado e deixar passar chamadas e alarmes.\n\nO Paraph não lê o que está na sua tela nem o que você digita. Nenhum dado deste serviço é salvo nem sai do seu celular.</string>

    <string name="permission_channel_name">Permissões pendentes</string>
    <string name="permission_title">O Paraph precisa de uma permissão</string>
    <string name="permission_overlay_text">Sua tela de bloqueio não pode ficar ativa sem “Sobrepor a outros apps”. Toque para permitir de novo.</string>
    <string name="permission_accessibility_text">Sua tela de bloqueio não pode ficar ativa sem o serviço de acessibilidade do Paraph. Toque para reativá-lo.</string>
    <string name="service_stopped_title">Seu bloqueio requer atenção</string>
    <string name="service_stopped_text">O Android interrompeu o serviço de acessibilidade do Paraph, então ficou mais fácil burlar sua tela de bloqueio. Toque para corrigir.</string>

    <string name="fingerprint_title">Desbloqueie seu celular</string>
    <string name="fingerprint_cancel">Cancelar</string>

    <string name="overlay_locked">Bloqueado pelo Paraph</string>
    <string name="overlay_date_format">EEEE, d \'de\' MMMM</string>
    <string name="overlay_unlock">Desbloquear</string>
    <string name="overlay_retry">Recarregar</string>
    <string name="overlay_call">Emergência</string>
    <string name="overlay_alarm">Alarmes</string>
    <string name="overlay_unpin_hint">Há um app fixado. Libere-o para fazer uma chamada.</string>
    <string name="shortcut_unavailable">Não é possível abrir esse app pela tela de bloqueio agora.</string>

    <string name="keypad_title">Digite o PIN reserva</string>
    <string name="keypad_detail">O Paraph não conseguiu abrir sua tela de bloqueio.</string>
    <string name="keypad_wrong_pin">PIN errado</string>
    <string name="keypad_locked_out">Muitas tentativas</string>
    <string name="keypad_delete">Apagar o último dígito</string>
    <string name="keypad_submit">Confirmar PIN</string>
    <plurals name="keypad_retry_delay">
        <item quantity="one">Tente de novo em %d segundo.</item>
        <item quantity="many">Tente de novo em %d de segundos.</item>
        <item quantity="other">Tente de novo em %d segundos.</item>
    </plurals>
    <plurals name="keypad_attempts_left">
        <item quantity="one">Mais %d erro e qualquer desbloqueio será pausado</item>
        <item quantity="many">Mais %d de erros e qualquer desbloqueio será pausado</item>
        <item quantity="other">Mais %d erros e qualquer desbloqueio será pausado</item>
    </plurals>
    <plurals name="keypad_next_lockout">
        <item quantity="one">Mais um erro e você terá que esperar %d minuto</item>
        <item quantity="many">Mais um erro e você terá que esperar %d de minutos</item>
        <item quantity="other">Mais um erro e você terá que esperar %d minutos</item>
    </plurals>
    <plurals name="keypad_digit_count">
        <item quantity="one">%d dígito inserido</item>
        <item quantity="many">%d de dígitos inseridos</item>
        <item quantity="other">%d dígitos inseridos</item>
    </plurals>
</resources>
